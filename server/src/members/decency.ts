import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';
import { invalidField } from '../refusal';

const obscenities = new RegExpMatcher({
  ...englishDataset.build(),
  ...englishRecommendedTransformers,
});

/** For text that strangers will read. */
export function refuseObscenity(fields: Record<string, string | null | undefined>) {
  for (const [field, text] of Object.entries(fields)) {
    if (text && obscenities.hasMatch(text)) {
      throw invalidField(field, 'Please keep it clean: other members will read this.');
    }
  }
}
