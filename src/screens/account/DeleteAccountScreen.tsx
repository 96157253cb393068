import CalendarX from 'lucide-react-native/icons/calendar-x';
import Eraser from 'lucide-react-native/icons/eraser';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Trash from 'lucide-react-native/icons/trash';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  ConfirmSheet,
  IconLine,
  ListCard,
  Screen,
  SwitchRow,
  useSheet,
} from '../../components/ui';
import { useMember } from '../../context';
import { useDeleteAccount } from '../../queries/account';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { email } = useMember();
  const deleteAccount = useDeleteAccount();
  const [eraseMessages, setEraseMessages] = useState(false);
  const [sheet, ask] = useSheet();

  return (
    <Screen
      back
      title={t('account.delete.title')}
      subtitle={t('account.delete.body')}
      footer={
        <Button label={t('account.delete.submit')} icon={Trash} variant="danger" onPress={ask} />
      }
    >
      <Card gap="lg">
        <IconLine icon={UserX} iconTone="danger">
          {t('account.delete.erased')}
        </IconLine>
        <IconLine icon={CalendarX} iconTone="danger">
          {t('account.delete.sessions')}
        </IconLine>
        <IconLine icon={MessageCircle} iconTone="muted">
          {t('account.delete.messages')}
        </IconLine>
      </Card>
      <ListCard>
        <SwitchRow
          icon={Eraser}
          title={t('account.delete.eraseMessages')}
          value={eraseMessages}
          onChange={setEraseMessages}
        />
      </ListCard>

      <ConfirmSheet
        {...sheet}
        danger
        title={t('account.delete.question')}
        body={t('account.delete.consequence', { email })}
        confirmLabel={t('account.delete.confirm')}
        busy={deleteAccount.isPending}
        error={deleteAccount.error}
        onConfirm={() => deleteAccount.mutate({ eraseMessages })}
      />
    </Screen>
  );
}
