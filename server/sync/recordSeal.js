import { configure } from 'safe-stable-stringify';
import { computeHmac, verifyHmac } from '../security/hmac.js';
import { decodeStamps, encodeStamps } from './stampCodec.js';

// Real records nest far less; the limit stops a malformed copy from exhausting the stack.
const stringifySorted = configure({ maximumDepth: 20 });

function buildSealMessage({ orgId, epoch, encodedStamps }, { seal, ...content }) {
  return `record:${orgId}:${epoch}.${encodedStamps}.${stringifySorted(content)}`;
}

function parseSeal({ seal }) {
  const [epoch, hmac = '', encodedStamps = ''] = seal.split('.');
  return { epoch, hmac, encodedStamps };
}

/**
 * A seal proves that this server wrote a record. After a restore it lets any phone hand back
 * approvals, invoices and payments, which no edit can write, without being able to forge one. It also
 * carries the record's `stamps`, by which the restored server merges the copy field by field.
 */
export function createSeal({ appSecret, orgId, epoch }, record, stamps) {
  const encodedStamps = encodeStamps(record, stamps);
  const hmac = computeHmac(appSecret, buildSealMessage({ orgId, epoch, encodedStamps }, record));
  return encodedStamps ? `${epoch}.${hmac}.${encodedStamps}` : `${epoch}.${hmac}`;
}

export function getSealEpoch(record) {
  return parseSeal(record).epoch;
}

export function hasValidSeal({ appSecret, orgId }, record) {
  const { epoch, hmac, encodedStamps } = parseSeal(record);
  return verifyHmac(appSecret, buildSealMessage({ orgId, epoch, encodedStamps }, record), hmac);
}

/** The seal of `record` must be valid. */
export function getSealedStamps(record) {
  return decodeStamps(record, parseSeal(record).encodedStamps);
}
