import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { passTime } from '@/testing/render-app';

/** Swipes the only row of Favourites sideways. */
export async function swipeRow(translationX = -200) {
  fireGestureHandler(getByGestureTestId('swipe-row'), [
    { state: State.BEGAN },
    { state: State.ACTIVE, translationX },
    { state: State.END, translationX },
  ]);
  await passTime(500);
}
