import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Collapsible from 'react-native-collapsible';

import { useFormats, useStrings } from '@/core/i18n/use-language';
import { colours, motion, radius, size, space } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { Icon } from '@/core/widgets/icon';
import { Tap } from '@/core/widgets/tap';
import type { Journey } from '@/features/routing/domain/router';

import { useJourneyWords } from '../use-journey-words';

/** The journey in sentences, one step for each leg. */
export function RouteGuide({ journey }: { journey: Journey }): ReactNode {
  const t = useStrings('route');
  const formats = useFormats();
  const words = useJourneyWords();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <View style={styles.card}>
      <Tap
        label={t('guide')}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.header}
      >
        <Icon name="format-list-bulleted" />
        <AppText size="row" weight="bold" style={styles.title}>
          {t('guide')}
        </AppText>
        <Icon name={isOpen ? 'expand-less' : 'expand-more'} />
      </Tap>
      <Collapsible
        collapsed={!isOpen}
        duration={motion.quick}
        renderChildrenCollapsed={false}
      >
        <View role="list" aria-hidden={!isOpen} style={styles.steps}>
          {words.guide(journey).map(({ start, instruction }, at) => (
            <View key={at} role="listitem" accessible>
              <AppText size="detail" weight="bold">
                {`${formats.digits(at + 1)}. ${start}`}
              </AppText>
              <AppText size="row">{instruction}</AppText>
            </View>
          ))}
        </View>
      </Collapsible>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radius.card,
    borderCurve: 'continuous',
    backgroundColor: colours.tint,
  },
  header: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.inner,
    paddingHorizontal: space.gutter,
  },
  title: { flex: 1 },
  steps: { gap: space.gutter, padding: space.gutter, paddingTop: space.tight },
});
