import type { ReactNode } from 'react';

import { useStrings } from '@/core/i18n/use-language';
import { Chip } from '@/core/widgets/chip';
import { ChipStrip } from '@/core/widgets/chip-strip';

import type { Scope } from '../domain/list-places';

interface Props {
  readonly scopes: readonly Scope[];
  readonly chosen: Scope;
  readonly onChange: (scope: Scope) => void;
}

export function ScopeChips({ scopes, chosen, onChange }: Props): ReactNode {
  const t = useStrings('places');
  return (
    <ChipStrip role="radiogroup" label={t('category')}>
      {scopes.map((scope) => (
        <Chip
          key={scope}
          role="radio"
          label={t(scope)}
          isChosen={scope === chosen}
          onPress={() => onChange(scope)}
        />
      ))}
    </ChipStrip>
  );
}
