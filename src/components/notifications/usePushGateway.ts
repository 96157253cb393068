import { SECOND } from '@liftkin/domain';
import { useEffect } from 'react';
import { useServices } from '../../context';
import { itemsOf } from '../../queries/core';
import { usePermission } from '../../queries/device';
import { useUpcomingSessions } from '../../queries/sessions';
import type { Services } from '../../services';
import { coalesced, stopAll } from '../../utils';

const INSTALLATION_KEY = 'installation';

/** With no push vendor, a device's token is a random name for this installation. */
async function register({ push, randomId, storage }: Services) {
  const token = (await storage.getItem(INSTALLATION_KEY)) ?? randomId();

  await storage.setItem(INSTALLATION_KEY, token);
  await push.register(token);
}

/** Registers the phone, reads the inbox whenever there may be news, and keeps reminders current. */
export function usePushGateway() {
  const services = useServices();
  const { crashReports, live, push } = services;
  const permission = usePermission('notifier').data;
  const sessions = useUpcomingSessions().data;

  useEffect(() => {
    // Every launch registers, so one that fails is made good by the next.
    register(services).catch(() => {});
  }, [services]);

  useEffect(() => {
    const poll = coalesced(() => push.poll(), SECOND / 2);

    return stopAll(
      live.connected.subscribe(connected => connected && poll()),
      live.on('changed', ({ topics }) => topics.includes('notifications') && poll()),
      live.on('message:new', poll),
    );
  }, [live, push]);

  useEffect(() => {
    if (sessions && permission === 'granted') {
      push.remindOf(itemsOf(sessions)).catch(crashReports.capture);
    }
  }, [crashReports, permission, push, sessions]);
}
