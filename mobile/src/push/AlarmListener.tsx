export function AlarmListener(): null {
  return null;
}
