import { runWhenIdle, touchWatchProps } from './when-idle';

it('holds the next step while a finger is about, and drops the rest when stopped', () => {
  jest.useFakeTimers();
  const done = [];
  function* steps() {
    for (const step of [1, 2, 3]) yield done.push(step);
  }
  const stop = runWhenIdle(steps(), 700);
  jest.advanceTimersByTime(700);
  touchWatchProps.onTouchStart();
  jest.advanceTimersByTime(399);
  expect(done).toEqual([1]);

  jest.advanceTimersByTime(15);
  stop();
  jest.runAllTimers();
  expect(done).toEqual([1, 2]);
});
