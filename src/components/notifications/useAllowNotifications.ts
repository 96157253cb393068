import { useServices } from '../../context';
import { usePermission } from '../../queries/device';

/** Whether the phone shows notifications, and the way to let it. */
export function useAllowNotifications() {
  const { notifier, openSettings } = useServices();
  const { data: permission, refetch } = usePermission('notifier');

  async function allow() {
    await (permission === 'denied' ? openSettings() : notifier.requestPermission());
    await refetch();
  }

  return { permission, allow };
}
