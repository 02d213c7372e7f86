import type { ReactNode } from 'react';
import { View } from 'react-native';
import Collapsible from 'react-native-collapsible';

import { motion, radius, space, themedStyles } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import type { Advice } from '@/features/advice/domain/advice';

import { useGuide } from './use-guide';

/** The journey in sentences, one step for each leg. */
export function RouteGuide({
  advice,
  isOpen,
}: {
  advice: Advice;
  isOpen: boolean;
}): ReactNode {
  return (
    <Collapsible
      collapsed={!isOpen}
      duration={motion.quick}
      renderChildrenCollapsed={false}
    >
      <Steps advice={advice} isOpen={isOpen} />
    </Collapsible>
  );
}

function Steps({
  advice,
  isOpen,
}: {
  advice: Advice;
  isOpen: boolean;
}): ReactNode {
  const styles = useStyles();
  const guide = useGuide();
  return (
    <View role="list" aria-hidden={!isOpen} style={styles.steps}>
      {guide(advice).map(({ start, sentences }) => (
        <View key={start} role="listitem" accessible>
          <AppText size="detail" weight="bold">
            {start}
          </AppText>
          {sentences.map((sentence) => (
            <AppText key={sentence} size="row">
              {sentence}
            </AppText>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  steps: {
    gap: space.gutter,
    marginTop: space.snug,
    padding: space.inner,
    borderRadius: radius.slab,
    borderCurve: 'continuous',
    backgroundColor: colours.faintTint,
  },
}));
