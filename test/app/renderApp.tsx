import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, userEvent, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { AppProviders } from '../../src/context/AppProviders';
import { MemberContext } from '../../src/context/member';
import { RootNavigator } from '../../src/navigation/RootNavigator';
import { RootStack } from '../../src/navigation/RootStack';
import { useMe } from '../../src/queries/me';
import { assembleServices } from '../../src/services/createServices';
import { aMe } from './builders';
import { createFakeDevice } from './fakeDevice';
import { createFakeServer } from './fakeServer';
import { createFakeSocket } from './fakeSocket';

const TABS = ['Home', 'Discover', 'Pack', 'Chats', 'Sessions'];

const devices = new Set();

// A phone that is offline stops probing for the server.
afterEach(() => devices.forEach(device => device.connectivity.set(false)));

function stateShowing(name, params) {
  const state = { routes: [{ name, params }] };

  return TABS.includes(name) ? { routes: [{ name: 'Tabs', state }] } : state;
}

function setForeground(foreground) {
  AppState.currentState = foreground ? 'active' : 'background';

  act(() => {
    for (const [, listener] of AppState.addEventListener.mock.calls) {
      listener(AppState.currentState);
    }
  });
}

async function launch(root, options) {
  const { me = aMe(), routes, acks, device = createFakeDevice(), screen, params } = options;
  const server = createFakeServer({ getMe: me, ...routes });
  const socket = createFakeSocket(acks);
  const services = assembleServices(device, server.transport, () => socket.live);
  const navigation = createNavigationContainerRef();

  devices.add(device);
  AppState.currentState = 'active';

  if (me && !(await services.credentials.current())) {
    await services.credentials.begin({ accessToken: 'access', refreshToken: 'refresh' });
    device.notifier.clear.mockClear();
  }

  const { findByLabelText, findByRole, unmount } = render(
    <AppProviders services={services}>
      <NavigationContainer ref={navigation} initialState={screen && stateShowing(screen, params)}>
        {root}
      </NavigationContainer>
    </AppProviders>,
  );

  await waitFor(() => expect(navigation.isReady()).toBe(true), { interval: 5, timeout: 50_000 });
  await act(async () => {});

  function setOnline(online) {
    server.setReachable(online);
    act(() => device.connectivity.set(online));
  }

  const user = userEvent.setup();
  const tap = async (name, role = 'button') => user.press(await findByRole(role, { name }));
  const fill = async (label, text) => fireEvent.changeText(await findByLabelText(label), text);

  return {
    device,
    me,
    navigation,
    server,
    services,
    socket,
    user,
    fill,
    tap,
    setForeground,
    setOnline,
    unmount,
  };
}

/**
 * Starts the whole app on fakes, signed in as `me` (or signed out, if null) and showing `screen`.
 * To relaunch, unmount it and render again with the same `device`.
 */
export function renderApp(options = {}) {
  return launch(<RootNavigator />, options);
}

function Alone({ children }) {
  const { data: me } = useMe();
  if (!me) return null;

  return (
    <MemberContext value={me}>
      <RootStack.Navigator>
        <RootStack.Screen name="Tabs">{() => children}</RootStack.Screen>
      </RootStack.Navigator>
    </MemberContext>
  );
}

/** Draws one component for a member, with no other screen and no open socket. */
export function renderPart(element, options = {}) {
  return launch(<Alone>{element}</Alone>, options);
}
