/** Something the operator must put right. The command prints its message alone, on one line. */
export class StartupError extends Error {}
