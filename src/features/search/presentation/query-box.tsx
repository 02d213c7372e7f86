import { startTransition, useState, type ReactNode } from 'react';

import { SearchCard } from '@/core/widgets/search-card';

interface Props {
  readonly label: string;
  readonly initialText?: string;
  readonly onQuery: (text: string) => void;
}

/** A list's search box. It holds the text, so that a key redraws it alone and the list follows. */
export function QueryBox({
  label,
  initialText = '',
  onQuery,
}: Props): ReactNode {
  const [text, setText] = useState(initialText);
  return (
    <SearchCard
      label={label}
      value={text}
      onChangeText={(typed) => {
        setText(typed);
        startTransition(() => onQuery(typed));
      }}
    />
  );
}
