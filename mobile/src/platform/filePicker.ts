export interface PickedFile {
  name: string;
  size: number;
  arrayBuffer(): Promise<ArrayBuffer>;
}

/** `accept` lists extensions and media types. Resolves to nothing if the person turns back. */
export type PickFile = (accept: string) => Promise<PickedFile | undefined>;

/** Only a browser has one: the phone app asks for no access to documents. */
export const pickFile: PickFile | undefined = undefined;
