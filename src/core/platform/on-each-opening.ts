import { AppState } from 'react-native';

/** Runs a task now and on each return to the app. Gives the way to stop. */
export function onEachOpening(task: () => void): () => void {
  task();
  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'active') task();
  });
  return () => appState.remove();
}
