import { createHash, randomBytes } from 'node:crypto';

const TOKEN_BYTES = 32;

export function createToken() {
  return randomBytes(TOKEN_BYTES).toString('base64url');
}

/** A token has 256 random bits, so an unsalted fast hash is enough to store it. */
export function hashToken(token) {
  return createHash('sha256').update(token).digest('hex');
}
