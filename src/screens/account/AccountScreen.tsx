import Download from 'lucide-react-native/icons/download';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import {
  ConfirmSheet,
  ListCard,
  ListRow,
  OfflineBanner,
  Screen,
  useSheet,
} from '../../components/ui';
import { useMember } from '../../context';
import type { ScreenProps } from '../../navigation/types';
import { useExportData, useSignOutEverywhere } from '../../queries/account';

export function AccountScreen({ navigation }: ScreenProps<'Account'>) {
  const { t } = useTranslation();
  const { email } = useMember();
  const exportData = useExportData();
  const signOut = useSignOutEverywhere();
  const [sheet, askToSignOut] = useSheet();

  return (
    <Screen
      back
      title={t('account.title')}
      subtitle={email}
      banner={<OfflineBanner detail={t('privacy.offline')} />}
    >
      <ListCard>
        <ListRow
          icon={Download}
          title={t('account.export.title')}
          subtitle={t('account.export.body')}
          disabled={exportData.isPending}
          onPress={() => exportData.mutate()}
        />
        <ListRow
          icon={LogOut}
          title={t('account.everywhere.title')}
          subtitle={t('account.everywhere.body')}
          onPress={askToSignOut}
        />
      </ListCard>
      <ListCard>
        <ListRow
          icon={Trash}
          tone="danger"
          title={t('account.delete.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListCard>

      <ConfirmSheet
        {...sheet}
        title={t('account.everywhere.question')}
        body={t('account.everywhere.consequence')}
        confirmLabel={t('account.everywhere.title')}
        busy={signOut.isPending}
        error={signOut.error}
        onConfirm={() => signOut.mutate({})}
      />
    </Screen>
  );
}
