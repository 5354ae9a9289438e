export type SavedListener = (key: string, saved: string) => void;

/** A phone runs one copy of the app, so nothing else writes to its storage. */
export function onSavedByOtherTab(_listener: SavedListener): void {}
