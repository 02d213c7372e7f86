import { useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';

import { useFormats, useLanguage, useStrings } from '@/core/i18n/use-language';
import { radius, space, themedStyles } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { Button } from '@/core/widgets/button';
import { Dialog } from '@/core/widgets/dialog';
import { Tap } from '@/core/widgets/tap';
import { addDays, serviceDayOn } from '@/features/network/domain/calendar';
import { useBundle } from '@/features/network/presentation/use-bundle';

import { holidayRemarkIn } from './holiday-remark';
import { useNearDayName } from './use-near-day-name';

interface Props {
  readonly date: string;
  readonly today: string;
  readonly onPick: (date: string) => void;
  readonly onDismiss: () => void;
}

const DAYS_OFFERED = 35;
/** As many as fill a tall phone's dialog. The rest follow the first paint. */
const DAYS_IN_VIEW = 12;

/** A list rather than a grid, so that each holiday has room for its name. */
export function DateDialog({
  date,
  today,
  onPick,
  onDismiss,
}: Props): ReactNode {
  const t = useStrings('planner');
  const common = useStrings('common');
  const language = useLanguage();
  const formats = useFormats();
  const styles = useStyles();
  const nearDay = useNearDayName(today);
  const bundle = useBundle();
  const length = useDeferredValue(DAYS_OFFERED, DAYS_IN_VIEW);
  const days = Array.from({ length }, (_, ahead) =>
    serviceDayOn(bundle, addDays(today, ahead)),
  );
  return (
    <Dialog
      title={t('pickDay')}
      onDismiss={onDismiss}
      buttons={[
        <Button key="cancel" label={common('cancel')} onPress={onDismiss} />,
      ]}
    >
      <View role="radiogroup" aria-label={t('pickDay')}>
        {days.map((day) => {
          const name = nearDay(day.date) ?? formats.day(day.date);
          const remark = holidayRemarkIn(language, day);
          const isChosen = day.date === date;
          return (
            <Tap
              key={day.date}
              role="radio"
              label={remark ? formats.list([name, remark]) : name}
              aria-checked={isChosen}
              onPress={() => onPick(day.date)}
              style={[styles.day, isChosen && styles.chosen]}
            >
              {/* Calendars here print Fridays and holidays in red. */}
              <AppText
                size="row"
                weight={isChosen ? 'bold' : 'regular'}
                tone={day.dayType === 'FRI_HOL' ? 'danger' : 'ink'}
              >
                {name}
              </AppText>
              {remark && (
                <AppText size="caption" tone="muted">
                  {remark}
                </AppText>
              )}
            </Tap>
          );
        })}
      </View>
    </Dialog>
  );
}

const useStyles = themedStyles((colours) => ({
  day: {
    justifyContent: 'center',
    paddingHorizontal: space.inner,
    paddingVertical: space.tight,
    borderRadius: radius.small,
  },
  chosen: { backgroundColor: colours.tint },
}));
