import {
  Fragment,
  memo,
  useCallback,
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet } from 'react-native';

import { useStrings } from '@/core/i18n/use-language';
import { space } from '@/core/theme';
import { Button } from '@/core/widgets/button';
import { EmptyLine } from '@/core/widgets/empty-line';
import { useBundle } from '@/features/network/presentation/use-bundle';

import { find, type Found, type FoundKind } from '../domain/find';
import { FoundRow } from './found-row';
import { SimilarHeading } from './list-heading';

interface Props {
  readonly text: string;
  readonly onPick: (found: Found) => void;
  readonly first?: FoundKind;
}

/** About what the card shows without scrolling, so that a key draws no more. */
const FIRST_ROWS = 5;
const MORE_ROWS = 20;

/** What typed text may mean, for the inside of a search card. */
export function Suggestions({ text, onPick, first }: Props): ReactNode {
  // The key shows at once, and the old rows stay until the new ones are ready.
  const shownText = useDeferredValue(text);
  const latestPick = useRef(onPick);
  useEffect(() => {
    latestPick.current = onPick;
  });
  const pick = useCallback((found: Found) => latestPick.current(found), []);
  return <Rows text={shownText} onPick={pick} first={first} />;
}

const Rows = memo(function Rows({ text, onPick, first }: Props): ReactNode {
  const t = useStrings('search');
  const bundle = useBundle();
  const results = useMemo(
    () => find(bundle, text, { first }),
    [bundle, text, first],
  );
  const [grown, setGrown] = useState({ text, rows: FIRST_ROWS });
  const rows = grown.text === text ? grown.rows : FIRST_ROWS;
  if (text.trim() === '') return null;
  if (results.length === 0) return <EmptyLine text={t('nothingFound')} />;

  const firstSimilar = results.findIndex(({ isSimilar }) => isSimilar);
  const more = Math.min(MORE_ROWS, results.length - rows);
  return (
    <>
      {results.slice(0, rows).map((found, at) => (
        <Fragment key={at}>
          {at === firstSimilar && <SimilarHeading isAlone={at === 0} />}
          <FoundRow found={found} onPick={onPick} />
        </Fragment>
      ))}
      {more > 0 && (
        <Button
          kind="small"
          label={t('more', { total: more })}
          style={styles.more}
          onPress={() => setGrown({ text, rows: rows + more })}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({ more: { margin: space.snug } });
