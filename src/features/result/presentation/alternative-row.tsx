import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFormats, useStrings } from '@/core/i18n/use-language';
import { radius, space, themedStyles } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { ListRow } from '@/core/widgets/list-row';
import { Tap } from '@/core/widgets/tap';
import type { JourneyAdvice } from '@/features/advice/domain/advice';
import { gainOver } from '@/features/advice/domain/options';
import { showLink } from '@/features/journey/presentation/show-link';
import { useJourneyWords } from '@/features/journey/presentation/use-journey-words';
import { lineOf } from '@/features/network/domain/lookup';
import { LineBadge } from '@/features/network/presentation/line-badge';
import { useBundle } from '@/features/network/presentation/use-bundle';

import { otherStationIds } from './use-trip-summary';

/** The way that is not shown: the usual route, or other trains that beat it. */
export function AlternativeRow({
  advice,
}: {
  advice: JourneyAdvice;
}): ReactNode {
  const t = useStrings('route');
  const styles = useStyles();
  const formats = useFormats();
  const words = useJourneyWords();
  const bundle = useBundle();
  const { link, doors, when, shown, alternative } = advice;
  if (!alternative) return null;

  const { kind, journey } = alternative;
  const gain = gainOver(shown, alternative, when);
  const title =
    kind === 'usual'
      ? t('usualOption')
      : t(gain.kind, { duration: formats.duration(gain.minutes) });
  const others = otherStationIds(doors, journey).map(words.station);
  const detail = [
    t('span', {
      depart: formats.time(journey.setOff),
      arrive: formats.time(journey.reach),
    }),
    words.transfers(journey.transfers),
    ...(others.length > 0
      ? [t('via', { stations: formats.list(others) })]
      : []),
  ].join(t('separator'));

  return (
    <Tap
      label={formats.list([title, detail])}
      onPress={() => showLink({ ...link, option: kind })}
      style={styles.row}
    >
      <ListRow
        trailing={
          <View style={styles.lines}>
            {journey.legs.map(({ lineId }, at) => (
              <LineBadge key={at} line={lineOf(bundle, lineId)} />
            ))}
          </View>
        }
      >
        <AppText size="detail" weight="bold">
          {title}
        </AppText>
        <AppText size="detail" tone="muted">
          {detail}
        </AppText>
      </ListRow>
    </Tap>
  );
}

const useStyles = themedStyles((colours) => ({
  row: {
    paddingHorizontal: space.inner,
    borderWidth: 2,
    borderColor: colours.tint,
    borderRadius: radius.card,
    borderCurve: 'continuous',
  },
  lines: {
    maxWidth: 80,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.hair,
  },
}));
