/** A phone has no reload. */
export function useUnloadGuard(_hasUnsavedChanges: boolean): void {}
