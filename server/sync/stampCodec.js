import { isCollectionName } from '@dentwright/domain/sync/patch.js';

// Stamps travel with every edited record, so their encoding is short. Fields with the same stamp form
// a group, `AGE,INDEX,INDEX...`, and `;` joins the groups. AGE is the milliseconds from the stamp to the
// record's `updatedAt`, INDEX is the field's index in `listFieldPaths(record)`, and both are in base 36.
const RADIX = 36;

function listSortedKeys(object) {
  return Object.keys(object)
    .filter((key) => object[key] !== undefined)
    .sort();
}

/** Gives the same list before and after `record` is sealed and passes through JSON. */
function listFieldPaths(record) {
  const paths = [];
  for (const name of listSortedKeys(record)) {
    if (!isCollectionName(name)) {
      if (name !== 'seal') paths.push(name);
      continue;
    }
    for (const itemId of listSortedKeys(record[name])) {
      for (const field of listSortedKeys(record[name][itemId])) {
        paths.push(`${name}/${itemId}/${field}`);
      }
    }
  }
  return paths;
}

/** @param {Object<string, number>} stamps Epoch milliseconds by field path. */
export function encodeStamps(record, stamps) {
  if (Object.keys(stamps).length === 0) return '';
  const updatedTime = Date.parse(record.updatedAt);
  const groupsByStamp = new Map();
  listFieldPaths(record).forEach((path, index) => {
    const stamp = stamps[path];
    if (stamp === undefined) return;
    const group = groupsByStamp.get(stamp) ?? (updatedTime - stamp).toString(RADIX);
    groupsByStamp.set(stamp, `${group},${index.toString(RADIX)}`);
  });
  return [...groupsByStamp.values()].join(';');
}

export function decodeStamps(record, encodedStamps) {
  if (encodedStamps === '') return {};
  const updatedTime = Date.parse(record.updatedAt);
  const paths = listFieldPaths(record);
  const stamps = {};
  for (const group of encodedStamps.split(';')) {
    const [ageMs, ...indexes] = group.split(',').map((digits) => parseInt(digits, RADIX));
    for (const index of indexes) stamps[paths[index]] = updatedTime - ageMs;
  }
  return stamps;
}
