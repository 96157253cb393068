import type { ReactNode } from 'react';
import { ToastProvider } from '../components/ui';
import { QueryProvider } from '../queries/core/QueryProvider';
import { noStorage } from '../services/memberStorage';
import { StoreProvider } from '../store/StoreProvider';
import { useServices, useSignal } from './services';

interface Props {
  children: ReactNode;
}

/** Each sign-in gets its own cache, store and screens, which are thrown away as it ends. */
export function SignInScope({ children }: Props) {
  const { known, signIn } = useSignal(useServices().credentials);
  const storage = signIn?.storage ?? noStorage;

  if (!known) return null;

  return (
    <QueryProvider key={signIn?.id} storage={storage}>
      <StoreProvider storage={storage}>
        <ToastProvider>{children}</ToastProvider>
      </StoreProvider>
    </QueryProvider>
  );
}
