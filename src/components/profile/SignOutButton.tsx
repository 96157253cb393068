import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignOut } from '../../queries/auth';
import { useAppSelector } from '../../store';
import { selectUnsentCount } from '../../store/outbox';
import { Button, ConfirmSheet } from '../ui';

export function SignOutButton() {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const unsent = useAppSelector(selectUnsentCount);
  const [asking, setAsking] = useState(false);
  const [leaving, setLeaving] = useState(false);

  function leave() {
    setLeaving(true);
    void signOut();
  }

  return (
    <>
      <Button
        label={t('auth.signOut')}
        icon={LogOut}
        variant="secondary"
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        open={asking}
        title={t('profile.signOut.title')}
        body={
          unsent > 0 ? t('profile.signOut.unsent', { count: unsent }) : t('profile.signOut.body')
        }
        confirmLabel={t('auth.signOut')}
        danger={unsent > 0}
        busy={leaving}
        onConfirm={leave}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
