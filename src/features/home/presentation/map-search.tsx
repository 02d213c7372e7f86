import { memo, useMemo, useState, type ReactNode } from 'react';

import { useStrings } from '@/core/i18n/use-language';
import { EmptyLine } from '@/core/widgets/empty-line';
import { SearchCard } from '@/core/widgets/search-card';
import type { Station } from '@/features/network/domain/bundle';
import { useBundle } from '@/features/network/presentation/use-bundle';
import { searchStations } from '@/features/search/domain/search-stations';
import { soleMatch } from '@/features/search/domain/sole-match';
import { StationSuggestion } from '@/features/search/presentation/station-suggestion';

interface Props {
  readonly onFocus: () => void;
  readonly onFound: (stationId: string) => void;
}

const MAX_SUGGESTIONS = 6;

export const MapSearch = memo(function MapSearch({
  onFocus,
  onFound,
}: Props): ReactNode {
  const t = useStrings('map');
  const common = useStrings('common');
  const bundle = useBundle();
  const [query, setQuery] = useState('');
  const isBlank = query.trim() === '';
  const matches = useMemo(
    () =>
      isBlank ? [] : searchStations(bundle, query).slice(0, MAX_SUGGESTIONS),
    [bundle, query, isBlank],
  );
  const pick = ({ id }: Station): void => {
    setQuery('');
    onFound(id);
  };
  return (
    <SearchCard
      label={t('search')}
      value={query}
      onChangeText={setQuery}
      onFocus={onFocus}
      onSubmitEditing={() => {
        const station = soleMatch(bundle, query);
        if (station) pick(station);
      }}
    >
      {matches.length > 0
        ? matches.map((match, at) => (
            <StationSuggestion key={at} match={match} onPick={pick} />
          ))
        : !isBlank && <EmptyLine text={common('noStationFound')} />}
    </SearchCard>
  );
});
