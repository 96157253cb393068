import { profileFields, type Me } from '@liftkin/domain';
import { useSaveProfile } from '../../queries/me';
import type { ProfileDraft } from '../../store/onboarding';
import { useForm } from '../../utils';

export function draftOf(me: Me): ProfileDraft {
  const { goal, level, preferredSlots, styles, helpsBeginners } = me;

  return {
    displayName: me.displayName ?? '',
    goal,
    level,
    preferredSlots,
    styles,
    helpsBeginners,
    bio: me.bio ?? '',
  };
}

export function useProfileForm(initialValues: ProfileDraft, onSaved: () => void) {
  const save = useSaveProfile();

  return useForm({
    schema: profileFields,
    initialValues,
    async onSubmit(fields) {
      await save.mutateAsync({
        ...fields,
        bio: fields.bio || null,
        helpsBeginners: fields.helpsBeginners && fields.level !== 'beginner',
      });
      onSaved();
    },
  });
}
