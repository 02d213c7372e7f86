import { useState, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useStrings } from '@/core/i18n/use-language';
import { AppText } from '@/core/widgets/app-text';
import { Button } from '@/core/widgets/button';
import { Dialog } from '@/core/widgets/dialog';
import { SearchCard } from '@/core/widgets/search-card';
import { Deliberate, Tap } from '@/core/widgets/tap';
import { useJourneyWords } from '@/features/journey/presentation/use-journey-words';
import { useBundle } from '@/features/network/presentation/use-bundle';
import type { Leg } from '@/features/routing/domain/router';
import { find } from '@/features/search/domain/find';

import {
  stationsAlong,
  whereaboutsAt,
  type Whereabouts,
} from '../domain/whereabouts';

interface Props {
  readonly route: readonly Leg[];
  /** Where the timetable puts the rider, which the list opens on. */
  readonly nearId?: string;
  readonly onAnswer: (where: Whereabouts) => void;
}

const MOST_FOUND = 6;

/** The one way for a rider to say where they are: a station, then its train or platform. */
export function WhereButton({
  label,
  style,
  ...question
}: Props & { label: string; style?: StyleProp<ViewStyle> }): ReactNode {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button
        kind="small"
        label={label}
        onPress={() => setIsAsking(true)}
        style={style}
      />
      {isAsking && (
        <WhereDialog {...question} onDismiss={() => setIsAsking(false)} />
      )}
    </>
  );
}

function WhereDialog({
  route,
  nearId,
  onAnswer,
  onDismiss,
}: Props & { onDismiss: () => void }): ReactNode {
  const t = useStrings('underWay');
  const common = useStrings('common');
  const words = useJourneyWords();
  const bundle = useBundle();
  const [stationId, setStationId] = useState<string>();
  const cancel = (
    <Button key="cancel" label={common('cancel')} onPress={onDismiss} />
  );
  if (!stationId)
    return (
      <Dialog title={t('whereAreYou')} onDismiss={onDismiss} buttons={[cancel]}>
        <StationChoices route={route} nearId={nearId} onChoose={setStationId} />
      </Dialog>
    );

  const labelOf = (where: Whereabouts): string =>
    where.kind === 'train'
      ? t('onTrain', {
          line: words.lineInSentence(where),
          towards: words.station(where.towardsStationId),
        })
      : t('onPlatform', { line: words.lineInSentence(where) });
  const back = (
    <Button
      key="back"
      label={t('otherStation')}
      onPress={() => setStationId(undefined)}
    />
  );
  return (
    <Dialog
      title={words.station(stationId)}
      onDismiss={onDismiss}
      buttons={[back, cancel]}
    >
      <Deliberate>
        {whereaboutsAt(bundle, route, stationId).map((where) => (
          <Button
            key={labelOf(where)}
            kind="small"
            icon={
              where.kind === 'train' ? 'directions-subway' : 'directions-walk'
            }
            label={labelOf(where)}
            onPress={() => {
              onDismiss();
              onAnswer(where);
            }}
          />
        ))}
      </Deliberate>
    </Dialog>
  );
}

/** The route's stations around the rider, and a search for any other. */
function StationChoices({
  route,
  nearId,
  onChoose,
}: Pick<Props, 'route' | 'nearId'> & {
  onChoose: (id: string) => void;
}): ReactNode {
  const t = useStrings('underWay');
  const words = useJourneyWords();
  const bundle = useBundle();
  const [text, setText] = useState('');
  const ids =
    text.trim() === ''
      ? stationsAlong(route, nearId)
      : find(bundle, text, { only: 'station' })
          .slice(0, MOST_FOUND)
          .flatMap((found) => ('station' in found ? found.station.id : []));
  return (
    <>
      <SearchCard label={t('anyStation')} value={text} onChangeText={setText} />
      {ids.map((id) => (
        <Tap
          key={id}
          label={words.station(id)}
          onPress={() => onChoose(id)}
          style={styles.row}
        >
          <AppText size="row" weight={id === nearId ? 'bold' : 'regular'}>
            {words.station(id)}
          </AppText>
        </Tap>
      ))}
      {ids.length === 0 && <AppText tone="muted">{t('noSuchStation')}</AppText>}
    </>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', marginVertical: -6 },
});
