import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ServicesContext } from '../services';
import { deviceClock } from './clock';
import { useNow } from './use-now';

const Minute = () => <Text>{new Date(useNow()).getUTCMinutes()}</Text>;

it('turns every reader’s minute with one timer, which stops with the last', () => {
  jest.useFakeTimers({ now: new Date('2027-01-09T08:07:40Z') });
  const started = jest.spyOn(global, 'setTimeout');
  render(
    <ServicesContext value={{ clock: deviceClock }}>
      {Array.from({ length: 50 }, (_, key) => (
        <Minute key={key} />
      ))}
    </ServicesContext>,
  );
  const waits = () => started.mock.calls.map(([, ms]) => ms).filter(Boolean);
  act(() => jest.advanceTimersByTime(20_000));
  expect(screen.getAllByText('8')).toHaveLength(50);
  expect(waits()).toEqual([20_000, 60_000]);

  screen.unmount();
  jest.advanceTimersByTime(120_000);
  expect(waits()).toHaveLength(2);
});
