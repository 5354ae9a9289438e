/** Only a browser has one: the phone app asks for no access to documents. */
export const saveCsv: ((name: string, text: string) => void) | undefined = undefined;
