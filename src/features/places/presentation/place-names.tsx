import type { ReactNode } from 'react';

import { useLanguage } from '@/core/i18n/use-language';
import { AppText } from '@/core/widgets/app-text';
import type { Place } from '@/features/network/domain/bundle';
import { placeNameIn } from '@/features/network/domain/place-name';

interface Props {
  readonly place: Place;
  readonly isTitle?: boolean;
}

/** Under an English name goes the Persian one, which is on the signs. */
export function PlaceNames({ place, isTitle = false }: Props): ReactNode {
  const name = placeNameIn(useLanguage(), place);
  const isTranslated = name !== place.name;
  return (
    <>
      <AppText
        size={isTitle ? 'row' : 'detail'}
        weight={isTitle ? 'bold' : 'regular'}
        script={isTranslated ? 'en' : 'fa'}
      >
        {name}
      </AppText>
      {isTranslated && (
        <AppText size={isTitle ? 'detail' : 'caption'} tone="muted" script="fa">
          {place.name}
        </AppText>
      )}
    </>
  );
}
