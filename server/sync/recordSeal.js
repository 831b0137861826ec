import { configure } from 'safe-stable-stringify';
import { computeHmac, verifyHmac } from '../security/hmac.js';

// Real records nest far less; the limit stops a malformed copy from exhausting the stack.
const stringifySorted = configure({ maximumDepth: 20 });

function buildSealMessage(orgId, epoch, { seal, ...content }) {
  return `record:${orgId}:${epoch}:${stringifySorted(content)}`;
}

/**
 * A seal proves that this server wrote a record. After a restore it lets any phone hand back
 * approvals, invoices and payments, which no edit can write, without being able to forge one.
 */
export function createSeal({ appSecret, orgId, epoch }, record) {
  return `${epoch}.${computeHmac(appSecret, buildSealMessage(orgId, epoch, record))}`;
}

export function getSealEpoch(record) {
  return record.seal.split('.')[0];
}

export function hasValidSeal({ appSecret, orgId }, record) {
  const [epoch, hmac = ''] = record.seal.split('.');
  return verifyHmac(appSecret, buildSealMessage(orgId, epoch, record), hmac);
}
