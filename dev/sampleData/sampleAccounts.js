export const SAMPLE_PASSWORD = 'dentwright-dev';

export const WORKING_SHOP = {
  businessName: 'Summit Dent Repair',
  timeZone: 'America/Denver',
  subscriptionStatus: 'active',
  owner: { name: 'Olivia Marsh', email: 'owner@summitdent.test' },
  technicians: [
    { name: 'Tess Okafor', email: 'tess@summitdent.test', payPct: 60 },
    { name: 'Theo Lindqvist', email: 'theo@summitdent.test', payPct: 55 },
  ],
};

export const LAPSED_SHOP = {
  businessName: 'Prairie Hail Works',
  timeZone: 'America/Chicago',
  subscriptionStatus: 'canceled',
  owner: { name: 'Walt Brenner', email: 'owner@prairiehail.test' },
  technicians: [{ name: 'Nina Castillo', email: 'nina@prairiehail.test', payPct: 50 }],
};

function listLogins({ businessName, subscriptionStatus, owner, technicians }) {
  const describeRole = (role) => `${role}, ${businessName} (subscription ${subscriptionStatus})`;
  return [
    { email: owner.email, description: describeRole('owner') },
    ...technicians.map(({ email }) => ({ email, description: describeRole('technician') })),
  ];
}

export const SAMPLE_LOGINS = [WORKING_SHOP, LAPSED_SHOP].flatMap(listLogins);
