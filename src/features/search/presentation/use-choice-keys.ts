import type { RefObject } from 'react';
import type { View } from 'react-native';

/** Phones move between controls from a keyboard by themselves. */
export function useChoiceKeys(_list: RefObject<View | null>): void {}
