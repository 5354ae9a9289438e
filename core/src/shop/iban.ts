/** In groups of four, as banks print it. */
export function displayIban(stored: string): string {
  return stored.replace(/.{4}(?=.)/g, '$& ');
}
