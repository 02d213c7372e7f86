import type { IconName } from '@/core/widgets/icon';
import type { PlaceCategory } from '@/features/network/domain/place-category';

export const CATEGORY_ICONS: Record<PlaceCategory, IconName> = {
  residential: 'apartment',
  sport: 'sports-soccer',
  religious: 'mosque',
  cultural: 'theater-comedy',
  judicial: 'gavel',
  scientific: 'school',
  entertainment: 'attractions',
  industrial: 'factory',
  political: 'flag',
  commercial: 'shopping-bag',
  medical: 'local-hospital',
  military: 'shield',
  economic: 'payments',
  administrative: 'account-balance',
  historical: 'castle',
  amenity: 'people',
};
