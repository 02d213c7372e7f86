import type { ReactNode } from 'react';

import { useFormats, useLanguage, useStrings } from '@/core/i18n/use-language';
import { useWhileShown } from '@/core/navigation/use-is-shown';
import { space, themedStyles } from '@/core/theme';
import type { IconName } from '@/core/widgets/icon';
import { doorsOf } from '@/features/advice/domain/doors';
import type { TripEnds } from '@/features/advice/domain/end';
import { endWords } from '@/features/advice/presentation/end-words';
import { useDisruptions } from '@/features/closures/presentation/use-disruptions';
import { useToday } from '@/features/network/presentation/use-today';

import { outlookAt } from '../domain/outlook';
import type { SavedTrip } from '../domain/records';
import { OutlookRow } from './outlook-row';
import { ownNameOf } from './trip-words';

interface Props {
  readonly ends: TripEnds;
  /** Left out for a trip that is not saved. */
  readonly record?: SavedTrip;
  readonly icon?: IconName;
  readonly onLongPress?: () => void;
}

/** A trip in a list, under the rider's name for it or else its destination. */
export function TripGlance({ ends, record, ...row }: Props): ReactNode {
  const t = useStrings('favourites');
  const language = useLanguage();
  const formats = useFormats();
  const styles = useStyles();
  const disruptions = useDisruptions();
  const today = useWhileShown(useToday());
  const { bundle } = disruptions;
  const doors = doorsOf(bundle, ends);
  if (!doors) return null;
  const from = endWords(bundle, doors.from, language);
  const to = endWords(bundle, doors.to, language);
  const fromTo = t('fromTo', { from, to });
  const name = record && ownNameOf(bundle, record);
  return (
    <OutlookRow
      {...row}
      outlook={outlookAt(disruptions, doors, today)}
      title={name ?? to}
      detail={name ? fromTo : t('from', { from })}
      spokenName={name ? formats.list([name, fromTo]) : fromTo}
      style={[styles.row, row.icon && styles.divided]}
    />
  );
}

const useStyles = themedStyles((colours) => ({
  row: { flexGrow: 1, flexShrink: 1, paddingVertical: space.inner },
  divided: { borderBottomWidth: 1, borderColor: colours.tint },
}));
