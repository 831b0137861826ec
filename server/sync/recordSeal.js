import { computeHmac, verifyHmac } from '../security/hmac.js';
import { decodeStamps, encodeStamps } from './stampCodec.js';

/** JSON keeps the order of keys, so a copy that a phone has parsed and stored gives the same text. */
function serializeContent(record) {
  return JSON.stringify(record.seal ? Object.assign({}, record, { seal: undefined }) : record);
}

function buildSealMessage({ orgId, epoch, encodedStamps }, contentJson) {
  return `record:${orgId}:${epoch}.${encodedStamps}.${contentJson}`;
}

function parseSeal({ seal }) {
  const [epoch, hmac = '', encodedStamps = ''] = seal.split('.');
  return { epoch, hmac, encodedStamps };
}

/**
 * Returns the JSON text of `record` with a new `seal`.
 *
 * A seal proves that this server wrote a record. After a restore it lets any phone hand back
 * approvals, invoices and payments, which no edit can write, without being able to forge one. It also
 * carries the record's `stamps`, by which the restored server merges the copy field by field.
 */
export function serializeWithSeal({ appSecret, orgId, epoch }, record, stamps) {
  const contentJson = serializeContent(record);
  const encodedStamps = encodeStamps(record, stamps);
  const message = buildSealMessage({ orgId, epoch, encodedStamps }, contentJson);
  const seal = [epoch, computeHmac(appSecret, message), encodedStamps].filter(Boolean).join('.');
  return `${contentJson.slice(0, -1)},"seal":${JSON.stringify(seal)}}`;
}

export function getSealEpoch(record) {
  return parseSeal(record).epoch;
}

export function hasValidSeal({ appSecret, orgId }, record) {
  const { epoch, hmac, encodedStamps } = parseSeal(record);
  const message = buildSealMessage({ orgId, epoch, encodedStamps }, serializeContent(record));
  return verifyHmac(appSecret, message, hmac);
}

/** The seal of `record` must be valid. */
export function getSealedStamps(record) {
  return decodeStamps(record, parseSeal(record).encodedStamps);
}
