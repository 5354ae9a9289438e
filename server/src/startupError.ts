/** Something the operator must put right. The command prints its message alone, on one line. */
export class StartupError extends Error {}

/** A system error's name, such as ENOENT. */
export const codeOf = (error: unknown): string => (error as NodeJS.ErrnoException).code ?? 'unknown error';
