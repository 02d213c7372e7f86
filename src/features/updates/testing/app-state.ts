import { act } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { passTime } from '@/testing/render-app';

const listeners = new Set();

beforeEach(() => {
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

async function enter(state) {
  AppState.currentState = state;
  await act(async () => [...listeners].forEach((listener) => listener(state)));
  await passTime(50);
}

export const leaveApp = () => enter('background');
export const returnToApp = () => enter('active');
