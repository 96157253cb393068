export function WarningSheet() {
  return null;
}
