import { insertTechnician } from '../../dev/accounts/addTechnician.js';
import { createOrganization } from '../../server/accounts/createOrganization.js';
import { hashPassword } from '../../server/accounts/passwords.js';
import { signIn } from '../../server/accounts/signIn.js';
import { setSubscription } from '../../server/billing/subscriptions.js';

export const TEST_PASSWORD = 'correct horse battery';
const TECHNICIAN_NAMES = ['Tess Okafor', 'Theo Lindqvist', 'Tariq Benali'];

let emailCount = 0;
let passwordHashPromise;

// Argon2 is slow by design, so all test technicians share one hash.
function getTestPasswordHash() {
  passwordHashPromise ??= hashPassword(TEST_PASSWORD);
  return passwordHashPromise;
}

export function createUniqueEmail(prefix = 'user') {
  emailCount += 1;
  return `${prefix}${emailCount}@shop.test`;
}

async function signInTestAccount({ app, request }, member) {
  const { token, user } = await signIn(app, member);
  return {
    token,
    user,
    userId: user.id,
    orgId: user.orgId,
    memberId: member.id,
    role: user.role,
    name: user.name,
    email: user.email,
    password: TEST_PASSWORD,
    request: (method, url, body, headers) => request(method, url, { token, body, headers }),
  };
}

/** Returns `{orgId, owner, technicians}`, all signed in. `subscriptionStatus: null` sets none. */
export async function createTestTeam(server, options = {}) {
  const {
    technicianCount = 0,
    subscriptionStatus = 'active',
    ownerName = 'Olivia Marsh',
    businessName = 'Summit Dent Repair',
    timeZone = 'America/Chicago',
  } = options;
  const owner = await createOrganization(server.app, {
    name: ownerName,
    email: createUniqueEmail('owner'),
    password: TEST_PASSWORD,
    businessName,
    timeZone,
  });
  const { orgId } = owner;
  if (subscriptionStatus) await setSubscription(server.app, { orgId, status: subscriptionStatus });

  const technicians = [];
  for (let index = 0; index < technicianCount; index += 1) {
    const technician = await insertTechnician(server.app, {
      orgId,
      name: TECHNICIAN_NAMES[index] ?? `Technician ${index + 1}`,
      email: createUniqueEmail('tech'),
      passwordHash: await getTestPasswordHash(),
    });
    technicians.push(await signInTestAccount(server, technician));
  }
  return { orgId, owner: await signInTestAccount(server, owner), technicians };
}
