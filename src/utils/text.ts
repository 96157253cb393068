import { t } from '../i18n';

const LETTER_WITH_ACCENTS = /[\p{L}\p{N}]\p{M}*/u;

function wordsOf(name: string): string[] {
  return name.trim().split(/\s+/);
}

export function firstName(displayName: string): string {
  const words = wordsOf(displayName);

  return words.find(word => LETTER_WITH_ACCENTS.test(word)) ?? displayName.trim();
}

/** The first letters of the first and last words. A name without letters gives its first symbol. */
export function initials(displayName: string, most: 1 | 2 = 2): string {
  const letters = wordsOf(displayName).flatMap(word => word.match(LETTER_WITH_ACCENTS) ?? []);
  const [first = [...displayName.trim()][0], ...others] = letters;

  return [first, others.pop()].slice(0, most).join('').toUpperCase();
}

/** "a, b and c" */
export function formatList(items: readonly string[]): string {
  const rest = items.slice(0, -1).join(t('common.list.separator'));
  const last = items[items.length - 1] ?? '';

  return rest ? t('common.list.last', { rest, last }) : last;
}

/** "Under 2 km · shares a gym", leaving out the parts that are missing. */
export function dotted(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** The sentence to show for anything that was thrown. */
export function errorMessage(error: unknown): string {
  return error instanceof Error && error.message ? error.message : t('common.failed.unknown');
}

const plain = (text: string) => text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();

/** Whether a name holds every word typed, in any order, case and accents aside. */
export function matchesSearch(name: string, search: string): boolean {
  return wordsOf(plain(search)).every(word => plain(name).includes(word));
}
