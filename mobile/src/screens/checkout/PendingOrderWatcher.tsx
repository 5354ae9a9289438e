export function PendingOrderWatcher(): null {
  return null;
}
