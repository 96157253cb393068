import { createContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { Linking } from 'react-native';
import { isAppLink } from '../navigation/links';
import { useServices } from './services';

interface IncomingLink {
  url: string;
  done: () => void;
}

export const IncomingLinkContext = createContext<IncomingLink | null>(null);

interface Props {
  children: ReactNode;
}

/** Holds a link until there is a member to open it for: a friend's pack code outlasts sign-up. */
export function IncomingLinkProvider({ children }: Props) {
  const { crashReports, notifier } = useServices();
  const [url, setUrl] = useState<string | null>(null);

  useEffect(() => {
    function receive(link: string | null) {
      if (link && isAppLink(link)) setUrl(link);
    }

    Linking.getInitialURL().then(receive, crashReports.capture);
    notifier.launchLink().then(receive, crashReports.capture);

    const opened = Linking.addEventListener('url', event => receive(event.url));
    const stopTaps = notifier.onOpen(receive);

    return () => {
      opened.remove();
      stopTaps();
    };
  }, [crashReports, notifier]);

  const link = useMemo(() => (url ? { url, done: () => setUrl(null) } : null), [url]);

  return <IncomingLinkContext value={link}>{children}</IncomingLinkContext>;
}
