import { memo, startTransition, useState, type ReactNode } from 'react';

import { SearchCard } from '@/core/widgets/search-card';

interface Props {
  readonly label: string;
  readonly initialText?: string;
  readonly onQuery: (query: string) => void;
}

/** Holds its own text, so a key shows at once and the old results stay until the new are ready. */
export const QueryCard = memo(function QueryCard({
  label,
  initialText = '',
  onQuery,
}: Props): ReactNode {
  const [text, setText] = useState(initialText);
  function change(typed: string): void {
    setText(typed);
    startTransition(() => onQuery(typed));
  }
  return <SearchCard label={label} value={text} onChangeText={change} />;
});
