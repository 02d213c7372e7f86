import { Fragment, useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStrings } from '@/core/i18n/use-language';
import { useBackLayer } from '@/core/navigation/back';
import { space } from '@/core/theme';
import { Button } from '@/core/widgets/button';
import { EmptyLine } from '@/core/widgets/empty-line';
import type { Street } from '@/features/network/domain/streets';
import { useBundle } from '@/features/network/presentation/use-bundle';

import { find, type FindOptions, type Found } from '../domain/find';
import { subjectOf, type Result } from '../domain/found';
import { FoundRow } from './found-row';
import { SimilarHeading } from './list-heading';
import type { Choosing } from './open-street';
import { StreetMapButton, StreetStations } from './street-choices';
import { useWhyNothing } from './use-why-nothing';

interface Props {
  readonly text: string;
  /** A station, a place or a pin. A street is narrowed to a station first. */
  readonly onPick: (found: Found) => void;
  readonly first?: FindOptions['first'];
  /** The planner's field, so that a street's map can fill it. */
  readonly choosing?: Choosing;
}

/** What the rider has opened, which holds only for the text that it was opened under. */
interface Opened {
  readonly text: string;
  readonly rows: number;
  readonly street?: Street;
}

/** About what the card shows without scrolling, so that a key draws no more. */
const FIRST_ROWS = 5;
const MORE_ROWS = 20;

/** What typed text may mean, for the inside of a search card. */
export function Suggestions({ text, ...props }: Props): ReactNode {
  // The key shows at once, and the old rows stay until the new ones are ready.
  const shownText = useDeferredValue(text);
  return shownText.trim() !== '' && <Choices text={shownText} {...props} />;
}

function Choices({ text, onPick, first, choosing }: Props): ReactNode {
  const t = useStrings('search');
  const results = find(useBundle(), text, { first });
  const whyNothing = useWhyNothing(text);
  const [opened, open] = useState<Opened>();
  const { rows, street }: Opened =
    opened?.text === text ? opened : { text, rows: FIRST_ROWS };
  useBackLayer(street !== undefined, () => open({ text, rows }));
  if (results.length === 0) return <EmptyLine text={whyNothing} />;

  function choose(found: Result): void {
    if (found.kind !== 'street') onPick(found);
    else open({ text, rows, street: street ? undefined : found.street });
  }

  const firstSimilar = results.findIndex(({ isSimilar }) => isSimilar);
  const more = street ? 0 : Math.min(MORE_ROWS, results.length - rows);
  // A chosen street's row stays, and so keeps the focus, while the others go.
  return (
    <>
      {results.slice(0, rows).map((found, at) =>
        street && subjectOf(found) !== street ? null : (
          <Fragment key={at}>
            {!street && at === firstSimilar && (
              <SimilarHeading isAlone={at === 0} />
            )}
            <View style={street && styles.openStreet}>
              <FoundRow found={found} isOpen={!!street} onPick={choose} />
              {street && (
                <StreetMapButton street={street} choosing={choosing} />
              )}
            </View>
          </Fragment>
        ),
      )}
      {street && <StreetStations street={street} onPick={onPick} />}
      {more > 0 && (
        <Button
          kind="small"
          label={t('more', { total: more })}
          style={styles.more}
          onPress={() => open({ text, rows: rows + more })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  more: { margin: space.snug },
  openStreet: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
});
