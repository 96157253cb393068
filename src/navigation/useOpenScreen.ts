import { NavigationContainerRefContext, type NavigationState } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';
import { linkOf } from './links';

/** What the member is looking at, for the parts that live outside the screens. */
export function useOpenScreen() {
  const container = useContext(NavigationContainerRefContext);
  const [state, setState] = useState<NavigationState>();

  useEffect(() => {
    const read = () => setState(container?.getRootState());
    read();

    return container?.addListener('state', read);
  }, [container]);

  return { link: state && linkOf(state), isTab: state?.routes[state.index]?.name === 'Tabs' };
}
