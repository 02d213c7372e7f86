import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useStrings } from '@/core/i18n/use-language';
import { AppText } from '@/core/widgets/app-text';
import { Disc } from '@/core/widgets/disc';
import { Icon } from '@/core/widgets/icon';
import { ListRow } from '@/core/widgets/list-row';
import { Tap } from '@/core/widgets/tap';

export function RidingLink(): ReactNode {
  const title = useStrings('riding')('title');
  return (
    <Tap label={title} onPress={() => router.navigate('/riding')}>
      <ListRow
        leading={<Disc icon="subway" />}
        trailing={<Icon name="chevron-right" />}
      >
        <AppText size="row">{title}</AppText>
      </ListRow>
    </Tap>
  );
}
