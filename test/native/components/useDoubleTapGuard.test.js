import { renderHook } from '@testing-library/react-native';
import { useDoubleTapGuard } from '../../../src/components/useDoubleTapGuard.js';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [200, 1],
  [500, 2],
])('two presses %i ms apart count as %i', (intervalMs, expectedCount) => {
  const onPress = jest.fn();
  const { result } = renderHook(() => useDoubleTapGuard(onPress));

  result.current();
  jest.advanceTimersByTime(intervalMs);
  result.current();

  expect(onPress).toHaveBeenCalledTimes(expectedCount);
});
