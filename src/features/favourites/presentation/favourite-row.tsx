import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormats, useStrings } from '@/core/i18n/use-language';
import { AppText } from '@/core/widgets/app-text';
import { Disc } from '@/core/widgets/disc';
import type { IconName } from '@/core/widgets/icon';
import { ListRow } from '@/core/widgets/list-row';
import { RoundButton } from '@/core/widgets/round-button';
import { Tap } from '@/core/widgets/tap';

import { SwipeRow } from './swipe-row';

interface Props {
  readonly icon: IconName;
  readonly title: string;
  readonly detail?: string;
  /** Without it, the row's station has gone, and it can only be deleted. */
  readonly onOpen?: () => void;
  readonly onRename?: () => void;
  readonly onDelete: () => void;
}

/** The buttons do what the long-press and the swipe do. */
export function FavouriteRow({
  icon,
  title,
  detail,
  onOpen,
  onRename,
  onDelete,
}: Props): ReactNode {
  const t = useStrings('favourites');
  const formats = useFormats();
  const contents = (
    <ListRow leading={<Disc icon={onOpen ? icon : 'location-off'} />}>
      <AppText size="row" weight="bold" tone={onOpen ? 'ink' : 'muted'}>
        {title}
      </AppText>
      {detail && (
        <AppText size="detail" tone="muted">
          {detail}
        </AppText>
      )}
    </ListRow>
  );
  return (
    <SwipeRow onSwipe={onDelete}>
      {(guard) => (
        <View style={styles.row}>
          {onOpen ? (
            <Tap
              label={formats.list(detail ? [title, detail] : [title])}
              onPress={guard(onOpen)}
              onLongPress={onRename && guard(onRename)}
              style={styles.contents}
            >
              {contents}
            </Tap>
          ) : (
            <View style={styles.contents}>{contents}</View>
          )}
          {onRename && (
            <RoundButton
              icon="edit"
              fill="none"
              label={t('renameNamed', { name: title })}
              onPress={guard(onRename)}
            />
          )}
          <RoundButton
            icon="delete-outline"
            fill="none"
            label={t('deleteNamed', { name: title })}
            onPress={guard(onDelete)}
          />
        </View>
      )}
    </SwipeRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  contents: { flex: 1 },
});
