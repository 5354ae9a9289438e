export function tick(): void {}

/** A browser's screen reader speaks the `alert` role that the same message carries on screen. */
export function announce(_message: string): void {}
