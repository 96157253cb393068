import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../components/ui';

interface Props {
  form: { dirty: boolean; isSubmitting: boolean };
}

/** Asks before a screen is left with unsaved changes, by any way of going back. */
export function DiscardGuard({ form }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);

  usePreventRemove(form.dirty && !form.isSubmitting, ({ data }) => setLeaving(data.action));

  function discard() {
    setLeaving(null);
    if (leaving) navigation.dispatch(leaving);
  }

  return (
    <ConfirmSheet
      danger
      open={leaving !== null}
      title={t('shell.discard.title')}
      body={t('shell.discard.body')}
      confirmLabel={t('shell.discard.confirm')}
      cancelLabel={t('shell.discard.cancel')}
      onConfirm={discard}
      onClose={() => setLeaving(null)}
    />
  );
}
