import { ChatSync } from '../components/chat/ChatSync';
import { Notifications } from '../components/notifications/Notifications';
import { WarningSheet } from '../components/safety/WarningSheet';
import { useLiveUpdates } from '../queries/core';
import { useIncomingLinks } from './hooks';

/** The parts that work for a member whichever screen is open. They draw over the screens. */
export function AlwaysOn() {
  useLiveUpdates();
  useIncomingLinks();

  return (
    <>
      <ChatSync />
      <Notifications />
      <WarningSheet />
    </>
  );
}
