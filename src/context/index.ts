export { useForeground } from './foreground';
export { useAccount, useMember, type Member } from './member';
export { useOnline, useServices, useSignal } from './services';
