import { act, renderHook } from '@testing-library/react-native';
import { useDebounced } from '../useDebounced';
import { useNow } from '../useNow';

const pass = ms => act(() => jest.advanceTimersByTime(ms));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the time moves on at each interval', () => {
  const { result } = renderHook(() => useNow(1000));
  const start = result.current;

  pass(2500);

  expect(result.current - start).toBe(2000);
});

test('a debounced value waits for the typing to stop', () => {
  const { result, rerender } = renderHook(text => useDebounced(text, 200), { initialProps: '' });

  rerender('i');
  pass(150);
  rerender('iron');
  pass(150);
  expect(result.current).toBe('');

  pass(50);
  expect(result.current).toBe('iron');
});
