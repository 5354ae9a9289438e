// `crypto.randomUUID` is missing on a page served over plain HTTP, as the demo is on a local network.
export function randomSecret(): string {
  return crypto.getRandomValues(new Uint32Array(4)).join('-');
}
