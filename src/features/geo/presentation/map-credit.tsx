import type { ReactNode } from 'react';

import { labelIn } from '@/core/domain/language';
import { useFormats, useLanguage, useStrings } from '@/core/i18n/use-language';
import { radius, space, themedStyles } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { useBundle } from '@/features/network/presentation/use-bundle';

/** Whose streets these are, and of when. */
export function MapCredit(): ReactNode {
  const t = useStrings('geo');
  const styles = useStyles();
  const language = useLanguage();
  const formats = useFormats();
  const { streetMap } = useBundle();
  if (!streetMap) return null;
  return (
    <AppText
      size="caption"
      tone="muted"
      maxFontSizeMultiplier={1.2}
      style={styles.credit}
    >
      {t('credit', {
        source: labelIn(language, streetMap),
        date: formats.date(streetMap.asOf),
      })}
    </AppText>
  );
}

const useStyles = themedStyles((colours) => ({
  credit: {
    alignSelf: 'flex-start',
    paddingHorizontal: space.tight,
    overflow: 'hidden',
    borderRadius: radius.small / 2,
    backgroundColor: colours.frost,
    pointerEvents: 'none',
  },
}));
