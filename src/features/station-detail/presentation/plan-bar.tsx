import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStrings } from '@/core/i18n/use-language';
import { space, themedStyles } from '@/core/theme';
import { Button } from '@/core/widgets/button';
import { ButtonRow } from '@/core/widgets/button-row';
import { stationEnd } from '@/features/advice/domain/end';
import { usePlanner } from '@/features/planner/presentation/use-planner';

/** Stays under the thumb, however long the page above it is. */
export function PlanBar({ stationId }: { stationId: string }): ReactNode {
  const styles = useStyles();
  const t = useStrings('common');
  const planner = usePlanner();
  const paddingBottom = useSafeAreaInsets().bottom + space.snug;
  return (
    <View style={[styles.bar, { paddingBottom }]}>
      <ButtonRow>
        <Button
          icon="trip-origin"
          label={t('fromHere')}
          onPress={() => planner.planFrom(stationEnd(stationId))}
        />
        <Button
          kind="main"
          icon="place"
          label={t('toHere')}
          onPress={() => planner.planTo(stationEnd(stationId))}
        />
      </ButtonRow>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  bar: {
    paddingHorizontal: space.gutter,
    paddingTop: space.snug,
    borderTopWidth: 1,
    borderColor: colours.tint,
  },
}));
