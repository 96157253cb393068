import { deburr, isSubset } from 'es-toolkit';

/** A name's words, without case, accents or punctuation. `%` and `_` count as letters. */
export function wordsOf(name: string) {
  const plain = deburr(name.normalize('NFKD'))
    .toLowerCase()
    .replace(/['‘’`´ʼ]/g, '');

  return plain.match(/[\p{L}\p{M}\p{N}%_]+/gu) ?? [];
}

/** Spaces go too, so that "mcfit" finds "Mc Fit". */
export const searchNameOf = (name: string) => wordsOf(name).join('');

/** The same letters, or the same words with some added: "Iron Yard" and "The Iron Yard Gym". */
export function areSimilarNames(a: string, b: string) {
  const [wordsA, wordsB] = [wordsOf(a), wordsOf(b)];

  return (
    wordsA.join('') === wordsB.join('') || isSubset(wordsA, wordsB) || isSubset(wordsB, wordsA)
  );
}
