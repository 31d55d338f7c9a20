import { createHash, createHmac } from 'node:crypto';

const DIGEST_LENGTH = 16;

/** A short fingerprint of a JSON value, for change detection and deterministic ids. */
export function getDigest(value: unknown): string {
  return createHash('sha256').update(JSON.stringify(value)).digest('hex').slice(0, DIGEST_LENGTH);
}

/** A hash that cannot be reproduced without `key`. The first part should name its purpose. */
export function getKeyedHash(key: string, parts: string[]): string {
  return createHmac('sha256', key).update(JSON.stringify(parts)).digest('hex');
}
