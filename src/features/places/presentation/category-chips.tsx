import { memo, type ReactNode } from 'react';

import { useStrings } from '@/core/i18n/use-language';
import { Chip } from '@/core/widgets/chip';
import { Icon } from '@/core/widgets/icon';
import {
  PLACE_CATEGORIES,
  type PlaceCategory,
} from '@/features/network/domain/place-category';
import { ChipStrip } from '@/core/widgets/chip-strip';

import { CATEGORY_ICONS } from './category-icons';

interface Props {
  readonly chosen: PlaceCategory | null;
  readonly onChange: (category: PlaceCategory | null) => void;
}

export const CategoryChips = memo(function CategoryChips({
  chosen,
  onChange,
}: Props): ReactNode {
  const t = useStrings('places');
  return (
    <ChipStrip role="radiogroup" label={t('category')}>
      {[null, ...PLACE_CATEGORIES].map((category) => (
        <Chip
          key={category ?? 'all'}
          role="radio"
          label={t(category ?? 'allCategories')}
          leading={
            category && <Icon name={CATEGORY_ICONS[category]} size={18} />
          }
          isChosen={category === chosen}
          onPress={() => onChange(category)}
        />
      ))}
    </ChipStrip>
  );
});
