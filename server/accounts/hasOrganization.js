export async function hasOrganization(db, orgId) {
  const organization = await db
    .selectFrom('organizations')
    .select('id')
    .where('id', '=', orgId)
    .executeTakeFirst();
  return organization !== undefined;
}
