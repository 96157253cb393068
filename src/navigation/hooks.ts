import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import { useCallback, useContext, useEffect } from 'react';
import { IncomingLinkContext } from '../context/IncomingLinkProvider';
import { actionForLink } from './links';
import type { TabParams } from './types';

/** Goes to a tab from anywhere, closing the screens that cover the tabs. */
export function useOpenTab() {
  const navigation = useNavigation();

  return useCallback(
    (tab: NavigatorScreenParams<TabParams>) => navigation.navigate('Tabs', tab, { pop: true }),
    [navigation],
  );
}

export function useOpenLink() {
  const navigation = useNavigation();

  return useCallback(
    (url: string) => {
      const action = actionForLink(url);
      if (action?.type !== 'NAVIGATE') return;

      // A native stack can go back to a screen that is open, but can't bring it forward.
      navigation.dispatch({ ...action, payload: { ...action.payload, pop: true } });
    },
    [navigation],
  );
}

/** Opens the link that launched the app, and any that is tapped while it runs. */
export function useIncomingLinks() {
  const link = useContext(IncomingLinkContext);
  const openLink = useOpenLink();

  useEffect(() => {
    if (!link) return;

    link.done();
    openLink(link.url);
  }, [link, openLink]);
}

export function useOpenProfile() {
  const navigation = useNavigation();

  return ({ id }: { id: string }) =>
    navigation.navigate('MemberProfile', { memberId: id }, { pop: true });
}
