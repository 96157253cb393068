import type { InboxItem } from '@liftkin/domain';
import { useCallback, useEffect, useState } from 'react';
import { useForeground, useMember, useServices } from '../../context';
import { useOpenScreen } from '../../navigation/useOpenScreen';
import { useMarkSeen, useUnseen } from '../../queries/notifications';
import { linkFor } from '../../services/notices';
import { Banner } from './Banner';
import { PermissionSheet } from './PermissionSheet';
import { usePushGateway } from './usePushGateway';

/** In the foreground a notification is a banner, unless its own screen is the one that is open. */
export function Notifications() {
  const { push } = useServices();
  const { warnings } = useMember();
  const foreground = useForeground();
  const openScreen = useOpenScreen();
  const [latest, setLatest] = useState<InboxItem | null>(null);

  const dismiss = useCallback(() => setLatest(null), []);
  const isOnScreen = (item: InboxItem) => linkFor(item) === openScreen.link;

  usePushGateway();
  useMarkSeen(useUnseen().filter(isOnScreen));
  useEffect(() => (foreground ? push.onNotification(setLatest) : undefined), [foreground, push]);

  // A warning has a sheet of its own.
  if (latest && (isOnScreen(latest) || latest.kind === 'warning')) dismiss();

  return (
    <>
      {latest && <Banner item={latest} onDone={dismiss} />}
      <PermissionSheet mayAsk={openScreen.isTab && warnings.length === 0} />
    </>
  );
}
