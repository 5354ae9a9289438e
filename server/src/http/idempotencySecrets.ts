import { createCipheriv, createDecipheriv, randomBytes, subtle } from 'node:crypto';
import type { FastifyRequest } from 'fastify';

export interface WriteIdentity {
  /** Names the write in the database. */
  id: string;
  /** Encrypts its reply, and is never stored. */
  secret: Buffer;
}

const CIPHER = 'aes-256-gcm';

/** Both parts come from the key, the bearer token and the whole request, so only its sender can get the reply. */
export async function identifyWrite(
  key: string,
  { method, url, headers, body }: FastifyRequest,
): Promise<WriteIdentity> {
  const head = JSON.stringify([key, headers.authorization, method, url]);
  const bytes = Buffer.isBuffer(body) ? body : Buffer.from(JSON.stringify(body ?? {}));
  // Runs off the main thread, since the body may be a 10 MB upload.
  const digest = Buffer.from(await subtle.digest('SHA-512', Buffer.concat([Buffer.from(head), bytes])));
  return { id: digest.toString('base64url', 0, 32), secret: digest.subarray(32) };
}

export function encrypt(text: string, secret: Buffer): string {
  const iv = randomBytes(12);
  const cipher = createCipheriv(CIPHER, secret, iv);
  const bytes = Buffer.concat([cipher.update(text), cipher.final()]);
  return Buffer.concat([iv, cipher.getAuthTag(), bytes]).toString('base64');
}

export function decrypt(encrypted: string, secret: Buffer): string {
  const bytes = Buffer.from(encrypted, 'base64');
  const decipher = createDecipheriv(CIPHER, secret, bytes.subarray(0, 12)).setAuthTag(bytes.subarray(12, 28));
  return Buffer.concat([decipher.update(bytes.subarray(28)), decipher.final()]).toString();
}
