// Safari reads the file only once the download has been allowed.
const KEEP_MS = 60_000;

export function saveCsv(name: string, text: string): void {
  // The browser drops the byte order mark when it decodes a reply, and Excel needs it for Turkish letters.
  const href = URL.createObjectURL(new Blob(['\ufeff', text], { type: 'text/csv' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_MS);
}
