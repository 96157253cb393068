import { isAdult, isOldEnough } from '../age';

test.each([
  ['2011-01-07', '2027-01-06', false],
  ['2011-01-07', '2027-01-07', true],
  ['2012-02-29', '2028-02-29', true],
])('born %s, on %s old enough is %s', (born, today, verdict) => {
  expect(isOldEnough(born, new Date(today))).toBe(verdict);
});

test.each([
  ['2012-02-29', '2030-02-28', false],
  ['2012-02-29', '2030-03-01', true],
  ['2010-03-01', '2028-02-29', false],
])('born %s, on %s adult is %s', (born, today, verdict) => {
  expect(isAdult(born, new Date(today))).toBe(verdict);
});
