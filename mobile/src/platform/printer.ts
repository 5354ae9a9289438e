/** Prints an HTML document. Only the web twin can. */
export const printPage: ((html: string) => void) | undefined = undefined;
