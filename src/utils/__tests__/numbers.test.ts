import { formatDistance } from '../numbers';

test.each([
  [0, '0 m'],
  [301.2, '301 m'],
  [999.6, '1 km'],
  [2440, '2.4 km'],
  [1_237_400, '1,237 km'],
])('%d metres read as %s', (metres, words) => {
  expect(formatDistance(metres)).toBe(words);
});
