import { useServices } from '../context';
import { t } from '../i18n';
import { useAction, useRouteMutation } from './core';

export function useExportData() {
  const { api, sharing } = useServices();

  return useAction(async () => {
    const data = await api.call('exportMyData', {});
    await sharing.shareJson('liftkin-data.json', JSON.stringify(data, null, 2));
  });
}

export function useSignOutEverywhere() {
  const { credentials } = useServices();

  return useRouteMutation('signOutEverywhere', { quiet: true, onSuccess: () => credentials.end() });
}

export function useDeleteAccount() {
  const { credentials } = useServices();

  return useRouteMutation('deleteMe', {
    quiet: true,
    onSuccess: () => credentials.end({ code: 'deleted', message: t('account.delete.done') }),
  });
}
