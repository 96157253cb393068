export { useForeground } from './foreground';
export { useMember, type Member } from './member';
export { useOnline, useServices, useSignal } from './services';
