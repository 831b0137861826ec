import { hash, verify } from '@node-rs/argon2';

// OWASP's parameters for Argon2id, which is the library's default algorithm.
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

// Keyboards differ in how they encode accented letters.
const normalizePassword = (password) => password.normalize('NFKC');

export function hashPassword(password) {
  return hash(normalizePassword(password), ARGON2_OPTIONS);
}

export function verifyPassword(passwordHash, password) {
  return verify(passwordHash, normalizePassword(password));
}
