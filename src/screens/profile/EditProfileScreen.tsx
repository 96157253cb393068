import { parseISO } from 'date-fns/parseISO';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { ProfileFields } from '../../components/profile/ProfileFields';
import { draftOf, useProfileForm } from '../../components/profile/useProfileForm';
import { IconLine, OfflineBanner, Screen, SubmitButton } from '../../components/ui';
import { useMember } from '../../context';
import { DiscardGuard } from '../../navigation/DiscardGuard';
import { useLeaveSaved } from '../../navigation/useLeaveSaved';
import { formatDate } from '../../utils';

export function EditProfileScreen() {
  const { t } = useTranslation();
  const member = useMember();
  const leave = useLeaveSaved(t('profile.saved'));
  const form = useProfileForm(draftOf(member), leave);

  return (
    <Screen
      back
      gap="lg"
      title={t('profile.edit')}
      banner={<OfflineBanner detail={t('profile.form.offline')} />}
      footer={<SubmitButton long form={form} label={t('common.save')} />}
    >
      <ProfileFields form={form} />
      <IconLine small icon={Lock} iconTone="muted" tone="muted">
        {t('profile.bornOn', { date: formatDate(parseISO(member.birthDate)) })}
      </IconLine>
      <DiscardGuard form={form} />
    </Screen>
  );
}
