// Who has a local store on this phone. After a sign-out there is no token, so this list is how the
// phone finds the copy to drop when it learns of a removal or a deletion.
const STORE_NAME = 'known-users';

const getKeyPrefix = (config) => `${config.apiUrl} `;
const getKey = (config, user) => `${getKeyPrefix(config)}${user.orgId} ${user.id}`;

export function saveKnownUser({ storage, config }, { id, orgId }) {
  const user = { id, orgId };
  return storage.open(STORE_NAME).setItem(getKey(config, user), JSON.stringify(user));
}

export async function listKnownUsers({ storage, config }) {
  const store = storage.open(STORE_NAME);
  const keys = (await store.getAllKeys()).filter((key) => key.startsWith(getKeyPrefix(config)));
  const values = await Promise.all(keys.map((key) => store.getItem(key)));
  return values.filter((json) => json !== null).map((json) => JSON.parse(json));
}

export function removeKnownUser({ storage, config }, user) {
  return storage.open(STORE_NAME).removeItem(getKey(config, user));
}
