import { dotted, errorMessage, firstName, formatList, initials } from '../text';

test.each([
  ['Priya', 'P'],
  ['  anna  van der berg ', 'AB'],
  ['e\u0301mile Øster', 'E\u0301Ø'],
  ['💪 Sam (R)', 'SR'],
  ['𠮷田', '𠮷'],
  ['💪💪', '💪'],
  ['', ''],
])('the initials of “%s” are “%s”', (name, letters) => {
  expect(initials(name)).toBe(letters);
});

test('a first name is the first word with a letter in it', () => {
  expect(['Maya K', '💪 Sam R', ' Jo '].map(firstName)).toEqual(['Maya', 'Sam', 'Jo']);
});

test('a list reads as it would be said', () => {
  const lists = [[], ['a'], ['a', 'b'], ['a', 'b', 'c']];

  expect(lists.map(formatList)).toEqual(['', 'a', 'a and b', 'a, b and c']);
});

test('missing parts leave no stray dot', () => {
  expect(dotted(null, '2–5 km', false, 'shares a gym')).toBe('2–5 km · shares a gym');
});

test('whatever is thrown gives a sentence', () => {
  expect(errorMessage(new Error('Your pack is full.'))).toBe('Your pack is full.');
  expect(errorMessage(undefined)).toBe('Something went wrong. Please try again.');
});
