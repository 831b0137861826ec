// Who has a local store on this phone, by e-mail address. A refused sign-in returns no user, so this
// is how the phone finds the copy to drop when it learns of a removal or deletion there.
const STORE_NAME = 'known-users';

const getKey = (config, email) => `${config.apiUrl} ${email.trim().toLowerCase()}`;

export function saveKnownUser({ storage, config }, { email, id, orgId, role }) {
  return storage
    .open(STORE_NAME)
    .setItem(getKey(config, email), JSON.stringify({ id, orgId, role }));
}

export async function findKnownUser({ storage, config }, email) {
  const json = await storage.open(STORE_NAME).getItem(getKey(config, email));
  return json === null ? null : { ...JSON.parse(json), email };
}

export function removeKnownUser({ storage, config }, email) {
  return storage.open(STORE_NAME).removeItem(getKey(config, email));
}
