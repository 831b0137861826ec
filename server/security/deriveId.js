import { computeHmac } from './hmac.js';

/** Returns a version 8 UUID that depends only on `key` and `name`. */
export function deriveId(key, name) {
  return computeHmac(key, name).replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*$/, '$1-$2-8$3-8$4-$5');
}
