import { createApi, type Api } from './api';
import { createCredentials, type Credentials } from './credentials';
import type { Device } from './device';
import { createHttpTransport, type Transport } from './http';
import { createInbox } from './inbox';
import { createLive, type Live } from './live';
import type { PushGateway } from './push';
import { createReachability, type Reachability } from './reachability';
import { createWatchList, type WatchList } from './watchList';

/** Everything that touches the world outside the app. */
export interface Services extends Device {
  api: Api;
  credentials: Credentials;
  live: Live;
  online: Reachability;
  push: PushGateway;
  watchList: WatchList;
}

export function assembleServices(
  device: Device,
  transport: Transport,
  liveFor: (online: Reachability) => Live,
): Services {
  const credentials = createCredentials(device, transport);
  const online = createReachability(device.connectivity, transport);
  const api = createApi(transport, credentials, online);
  const live = liveFor(online);
  const push = createInbox(api, credentials, device.notifier);

  return { ...device, api, credentials, live, online, push, watchList: createWatchList(live) };
}

interface Options {
  apiUrl: string;
  device: Device;
}

export function createServices({ apiUrl, device }: Options): Services {
  return assembleServices(device, createHttpTransport(apiUrl), online =>
    createLive(apiUrl, online),
  );
}
