import { Fragment, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useStrings } from '@/core/i18n/use-language';
import { Button } from '@/core/widgets/button';
import { Divider } from '@/core/widgets/list-row';
import { SectionHeading } from '@/core/widgets/section-heading';

import { newestFirst, type Stamped } from '../domain/records';

interface Props<Item> {
  readonly title: string;
  readonly items: readonly Item[];
  readonly rowOf: (item: Item) => ReactNode;
}

/** Each row looks up its next trains every minute, so a long list comes in parts. */
const ROWS_AT_A_TIME = 10;

export function RecordSection<Item extends Stamped>({
  title,
  items,
  rowOf,
}: Props<Item>): ReactNode {
  const t = useStrings('favourites');
  const [shown, setShown] = useState(ROWS_AT_A_TIME);
  if (items.length === 0) return null;
  return (
    <View>
      <SectionHeading text={title} />
      {newestFirst(items)
        .slice(0, shown)
        .map((item, index) => (
          <Fragment key={item.id}>
            {index > 0 && <Divider />}
            {rowOf(item)}
          </Fragment>
        ))}
      {items.length > shown && (
        <Button
          kind="small"
          icon="expand-more"
          label={t('showMore')}
          onPress={() => setShown(shown + ROWS_AT_A_TIME)}
        />
      )}
    </View>
  );
}
