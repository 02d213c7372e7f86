import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useStrings } from '@/core/i18n/use-language';
import { radius, space, themedStyles } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { Icon } from '@/core/widgets/icon';
import { Tap } from '@/core/widgets/tap';

/** Opens Places Search with what was typed, which may have been a place. */
export function PlacesButton({ query }: { query: string }): ReactNode {
  const styles = useStyles();
  const label = useStrings('stations')('places');
  const params = query.trim() === '' ? {} : { q: query };
  return (
    <Tap
      label={label}
      onPress={() => router.push({ pathname: '/places', params })}
      style={styles.button}
    >
      <Icon name="place" size={22} />
      <AppText size="caption" weight="bold" isCentred>
        {label}
      </AppText>
    </Tap>
  );
}

const useStyles = themedStyles((colours) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.inner,
    paddingVertical: space.hair,
    borderRadius: radius.card,
    borderCurve: 'continuous',
    backgroundColor: colours.tint,
  },
}));
