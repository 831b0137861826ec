import { writeFile } from 'node:fs/promises';
import { Agent } from 'node:https';
import path from 'node:path';
import { PassThrough } from 'node:stream';
import axios from 'axios';
import { createLoopbackCertificate } from '../../../dev/stack/certificate.js';
import { startServerProcess } from '../../support/serverProcess.js';
import { createTestEnvironment } from '../../support/testEnvironment.js';

const ACCOUNT = {
  name: 'Ada Reyes',
  email: 'ada.reyes@shop.test',
  password: 'correct horse battery',
  businessName: 'Hilltop Dents',
};

describe('the production server, from start to SIGTERM', () => {
  let environment, serverProcess, registration, lastResponse, exit;

  async function startWithTls() {
    const { cert, key } = await createLoopbackCertificate();
    const TLS_CERT_FILE = path.join(environment.directory, 'cert.pem');
    const TLS_KEY_FILE = path.join(environment.directory, 'key.pem');
    await writeFile(TLS_CERT_FILE, cert);
    await writeFile(TLS_KEY_FILE, key);
    serverProcess = await startServerProcess({
      ...environment.variables,
      TRUSTED_PROXIES: '',
      TLS_CERT_FILE,
      TLS_KEY_FILE,
    });
    return axios.create({
      baseURL: serverProcess.url,
      httpsAgent: new Agent({ ca: cert, keepAlive: true }),
      proxy: false,
      validateStatus: null,
    });
  }

  async function sendPersonalData(client) {
    const { email } = ACCOUNT;
    registration = await client.post('/auth/register', ACCOUNT);
    client.defaults.headers.common.authorization = `Bearer ${registration.data.token}`;
    await client.post('/auth/reset', { email });
    await client.get('/open/reset', {
      params: { email, code: environment.mailbox.readCode(email) },
    });
    await client.get('/estimates?search=Hilltop');
    await client.get('/Hilltop');
    await client.get('/estimates/Hilltop%');
    await client.post('/auth/login', ACCOUNT);
    environment.mailbox.setRejecting(true);
    await client.post('/auth/reset', { email });
  }

  async function stopDuringRequest(client) {
    const body = new PassThrough();
    const headers = { 'content-type': 'application/json' };
    const pendingResponse = client.post('/deletion-requests', body, { headers });
    body.write('{');
    await serverProcess.waitForOutput(/deletion-requests/);
    const exited = serverProcess.stop();
    await serverProcess.waitForOutput(/shutting down/);
    body.end('}');
    [lastResponse, exit] = await Promise.all([pendingResponse, exited]);
  }

  beforeAll(async () => {
    environment = await createTestEnvironment();
    const client = await startWithTls();
    await sendPersonalData(client);
    await stopDuringRequest(client);
  });

  afterAll(async () => {
    await serverProcess?.stop('SIGKILL');
    await environment.remove();
  });

  test('serves over TLS', () => {
    expect(serverProcess.url).toMatch(/^https:/);
    expect(registration.status).toBe(201);
  });

  test('finishes the request in progress', () => {
    expect(lastResponse.status).toBe(201);
  });

  test('exits with code 0', () => {
    expect(exit.exitCode).toBe(0);
  });

  test('logs a failed send', () => {
    expect(exit.output).toContain('"code":"mail_failed"');
  });

  test('logs no token, code or personal data', () => {
    expect(exit.output).not.toMatch(/reyes|hilltop|horse/i);
    expect(exit.output).not.toContain(registration.data.token);
    expect(exit.output).not.toContain(environment.mailbox.readCode(ACCOUNT.email));
  });
});
