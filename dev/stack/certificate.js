import { generate } from 'selfsigned';

const DNS_NAME_TYPE = 2;
const IP_ADDRESS_TYPE = 7;

/** Creates a self-signed certificate for loopback, as PEM strings. */
export async function createLoopbackCertificate() {
  const altNames = [
    { type: DNS_NAME_TYPE, value: 'localhost' },
    { type: IP_ADDRESS_TYPE, ip: '127.0.0.1' },
  ];
  const pems = await generate([{ name: 'commonName', value: 'Dentwright development' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames }],
  });
  return { key: pems.private, cert: pems.cert };
}
