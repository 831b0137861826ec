import { createDependencyCache } from '../../../server/sync/dependencyCache.js';

const VERSION = { kind: 'priceListVersion', id: 'version-1' };
const SCOPE = { orgId: 'organization-1', epoch: 'first' };

/** Caches VERSION under SCOPE, then asks for it under `scope` from a database that lacks it. */
async function readCachedVersion(scope) {
  const { loadDependencies } = createDependencyCache();
  await loadDependencies(SCOPE, [VERSION], async () => [VERSION]);
  const getRecord = await loadDependencies(scope, [VERSION], async () => []);
  return getRecord(VERSION.kind, VERSION.id);
}

test('a dependency is read once', async () => {
  expect(await readCachedVersion(SCOPE)).toBe(VERSION);
});

test('another organization does not receive it', async () => {
  expect(await readCachedVersion({ ...SCOPE, orgId: 'organization-2' })).toBeUndefined();
});

test('it is read again after a restore', async () => {
  expect(await readCachedVersion({ ...SCOPE, epoch: 'second' })).toBeUndefined();
});
