/** Why a reading was not published. Those of one `kind` are one fault, whatever figures their messages quote. */
export class FeedProblem extends Error {
  constructor(
    message: string,
    readonly kind = message,
  ) {
    super(message);
  }
}

/** What a failed `fetch` ran into. */
export function causeOf(error: unknown): string {
  const cause = error instanceof Error && error.cause instanceof Error ? error.cause : error;
  return (cause as NodeJS.ErrnoException).message || String((cause as NodeJS.ErrnoException).code);
}

export interface FeedLog {
  info(message: string): void;
  warn(message: string): void;
}
