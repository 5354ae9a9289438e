/** What the refusal of an uploaded file adds to `{code, message}`. */
export interface FileRefusalDetails {
  /** `column_unclear`: the columns to choose from. */
  columns?: string[];
  /** Where in the file, and what stands there. */
  fileLine?: number;
  value?: string;
}
