import { useState, type ReactNode } from 'react';

import { useFormats, useStrings } from '@/core/i18n/use-language';
import { SegmentedControl } from '@/core/widgets/segmented-control';
import { addDays } from '@/features/network/domain/calendar';

import { DateDialog } from './date-dialog';

interface Props {
  readonly date: string;
  readonly today: string;
  readonly onChange: (date: string) => void;
}

const OTHER = 'other';

/** Today, Tomorrow, or a day from the coming weeks. */
export function DatePicker({ date, today, onChange }: Props): ReactNode {
  const t = useStrings('planner');
  const calendar = useStrings('calendar');
  const formats = useFormats();
  const [isPicking, setIsPicking] = useState(false);
  const tomorrow = addDays(today, 1);
  const isOther = date > tomorrow;
  return (
    <>
      <SegmentedControl
        label={t('date')}
        options={[
          { value: today, label: calendar('today') },
          { value: tomorrow, label: calendar('tomorrow') },
          {
            value: OTHER,
            label: isOther ? formats.dayAndMonth(date) : t('otherDay'),
          },
        ]}
        value={isOther ? OTHER : date}
        onChange={(value) =>
          value === OTHER ? setIsPicking(true) : onChange(value)
        }
      />
      {isPicking && (
        <DateDialog
          date={date}
          today={today}
          onPick={(picked) => {
            setIsPicking(false);
            onChange(picked);
          }}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
