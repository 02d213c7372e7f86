import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormats, useStrings } from '@/core/i18n/use-language';
import { colours, radius, space } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { ListRow } from '@/core/widgets/list-row';
import { Tap } from '@/core/widgets/tap';
import type { Advice } from '@/features/advice/domain/advise-trip';
import { gainOver } from '@/features/advice/domain/options';
import { lineOf } from '@/features/network/domain/lookup';
import { LineBadge } from '@/features/network/presentation/line-badge';
import { useBundle } from '@/features/network/presentation/use-bundle';

import { showLink } from '../show-link';
import { useJourneyWords } from '../use-journey-words';

/** The way that is not shown: the usual route, or other trains that beat it. */
export function AlternativeRow({ advice }: { advice: Advice }): ReactNode {
  const t = useStrings('route');
  const formats = useFormats();
  const words = useJourneyWords();
  const bundle = useBundle();
  const { link, request, shown, alternative } = advice;
  if (!shown || !alternative) return null;

  const { kind, journey } = alternative;
  const duration = formats.duration(gainOver(shown, alternative, request.when));
  const gain = request.when.kind === 'leaveAt' ? 'soonerOption' : 'laterOption';
  const title = t(kind === 'usual' ? 'usualOption' : gain, { duration });
  const detail = [
    t('span', {
      depart: formats.time(journey.depart),
      arrive: formats.time(journey.arrive),
    }),
    words.transfers(journey),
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

const styles = StyleSheet.create({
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
});
