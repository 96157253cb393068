import { formatAgo, formatDay, formatDuration, formatTimeRange } from '../dates';

const now = new Date(2027, 0, 7, 23, 30);

// The test phone is American, with its clock set to 24 hours.
test('a time range follows the phone’s clock, past midnight too', () => {
  expect(formatTimeRange(now.toISOString(), 45)).toBe('23:30–00:15');
});

test.each([
  ['Today', new Date(2027, 0, 7, 0, 0)],
  ['Tomorrow', new Date(2027, 0, 8, 0, 5)],
  ['Yesterday', new Date(2027, 0, 6, 23, 59)],
  ['Saturday, January 9', new Date(2027, 0, 9)],
  ['January 7, 2026', new Date(2026, 0, 7)],
])('heads a day “%s”', (heading, date) => {
  expect(formatDay(date, now)).toBe(heading);
});

test.each([
  ['Just now', new Date(2027, 0, 7, 23, 35)],
  ['1 minute ago', new Date(2027, 0, 7, 23, 29)],
  ['2 hours ago', new Date(2027, 0, 7, 21, 0)],
  ['Yesterday', new Date(2027, 0, 6, 9, 0)],
  ['6 days ago', new Date(2027, 0, 1)],
  ['Dec 31, 2026', new Date(2026, 11, 31)],
])('says “%s”', (words, date) => {
  expect(formatAgo(date, now)).toBe(words);
});

test('a duration names only the units that it needs', () => {
  expect([45, 120, 90].map(formatDuration)).toEqual(['45 min', '2 h', '1 h 30 min']);
});
