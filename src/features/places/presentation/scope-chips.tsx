import { memo, type ReactNode } from 'react';

import { useStrings } from '@/core/i18n/use-language';
import { Chip } from '@/core/widgets/chip';
import { ChipStrip } from '@/core/widgets/chip-strip';
import { Icon } from '@/core/widgets/icon';

import type { Scope } from '../domain/list-places';
import { CATEGORY_ICONS } from './category-icons';

interface Props {
  readonly scopes: readonly Scope[];
  readonly chosen: Scope;
  readonly onChange: (scope: Scope) => void;
}

const ICONS = { ...CATEGORY_ICONS, sights: 'photo-camera' } as const;

export const ScopeChips = memo(function ScopeChips({
  scopes,
  chosen,
  onChange,
}: Props): ReactNode {
  const t = useStrings('places');
  return (
    <ChipStrip role="radiogroup" label={t('category')}>
      {scopes.map((scope) => (
        <ScopeChip
          key={scope}
          scope={scope}
          isChosen={scope === chosen}
          onChange={onChange}
        />
      ))}
    </ChipStrip>
  );
});

const ScopeChip = memo(function ScopeChip({
  scope,
  isChosen,
  onChange,
}: Pick<Props, 'onChange'> & { scope: Scope; isChosen: boolean }): ReactNode {
  return (
    <Chip
      role="radio"
      label={useStrings('places')(scope)}
      leading={scope !== 'all' && <Icon name={ICONS[scope]} size={18} />}
      isChosen={isChosen}
      onPress={() => onChange(scope)}
    />
  );
});
