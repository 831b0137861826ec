import { randomUUID } from 'node:crypto';
import { cp } from 'node:fs/promises';
import { editRecord, issueNumber } from '../../../src/redux/records/recordThunks.js';
import { ESTIMATE_FIELDS } from '../../support/syncClient.js';
import { runMaintenanceSql } from '../../support/testDatabase.js';
import { startTestPhone } from '../../support/testPhone.js';

// Copying from a template gives what pg_dump and pg_restore give, without their client programs.
export async function takeBackup({ environment, config: { mediaDirectory } }) {
  const { name } = environment.database;
  await runMaintenanceSql(`CREATE DATABASE ${name}_backup TEMPLATE ${name}`);
  await cp(mediaDirectory, `${mediaDirectory}-backup`, { recursive: true });
}

export async function restoreBackup({ environment, config: { mediaDirectory } }) {
  const { name } = environment.database;
  await runMaintenanceSql(
    `DROP DATABASE ${name} WITH (FORCE)`,
    `ALTER DATABASE ${name}_backup RENAME TO ${name}`,
  );
  await cp(`${mediaDirectory}-backup`, mediaDirectory, { recursive: true });
}

export async function writeEstimateOnPhone(server, { token, user }) {
  const phone = await startTestPhone({ apiUrl: server.url, token, user });
  const id = randomUUID();
  const patch = { ...ESTIMATE_FIELDS, number: await phone.dispatch(issueNumber('estimate')) };
  await phone.dispatch(editRecord({ kind: 'estimate', id, patch, create: true }));
  await phone.sync();
  return { phone, findOnServer: () => server.app.records.find(user.orgId, 'estimate', id) };
}

export async function resumePhone(phone, { token }) {
  phone.services.api.setToken(token);
  await phone.restart();
}
