import {
  englishDataset,
  englishRecommendedTransformers,
  RegExpMatcher,
  type MatchPayload,
} from 'obscenity';
import { invalidField } from '../refusal';

const obscenities = new RegExpMatcher({
  ...englishDataset.build(),
  ...englishRecommendedTransformers,
});

/** Real names, written as names, that the library would take for the word itself. */
const NAMES = /\b(Abo|Cocks|Cummings?|Dick|Dykes?|Hooker|Kike|Semen|Twatt)\b/g;

/** Words that no name has inside it. */
const RUDE_ANYWHERE = /fuck|nigg/i;

const RUDE_START = /(^|\P{L}|big|bull|dumb|mother|my)$/iu;
const RUDE_END = /^(\p{L}?(y|ed|er|ing)|bag|face|head|hole|sucker)?(e?s)?(\P{L}|$)/iu;

/** A match inside a longer word counts only if the rest is rude too: Anushka and Dickson are not. */
function isMeant(text: string, { startIndex, endIndex }: MatchPayload) {
  return (
    RUDE_ANYWHERE.test(text.slice(startIndex, endIndex + 1)) ||
    (RUDE_START.test(text.slice(0, startIndex)) && RUDE_END.test(text.slice(endIndex + 1)))
  );
}

export function isObscene(written: string) {
  const text = written.replace(NAMES, '');

  return obscenities.getAllMatches(text).some(match => isMeant(text, match));
}

/** For text that strangers will read. */
export function refuseObscenity(fields: Record<string, string | null | undefined>) {
  for (const [field, text] of Object.entries(fields)) {
    if (text && isObscene(text)) {
      throw invalidField(field, 'Please keep it clean: other members will read this.');
    }
  }
}
