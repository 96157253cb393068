export function NewLinkWatcher() {
  return null;
}
