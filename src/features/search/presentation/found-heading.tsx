import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/core/theme';

import { SimilarHeading } from './list-heading';

interface Props {
  readonly results: readonly { readonly isSimilar: boolean }[];
  readonly index: number;
}

/** Goes above each row of a full-page list, and shows where the similar ones begin. */
export function FoundHeading({ results, index }: Props): ReactNode {
  if (!results[index].isSimilar || results[index - 1]?.isSimilar) return null;
  return (
    <View style={styles.flush}>
      <SimilarHeading isAlone={index === 0} />
    </View>
  );
}

const styles = StyleSheet.create({
  flush: { marginHorizontal: -space.gutter, paddingTop: space.snug },
});
