import { once } from 'node:events';
import { createServer } from 'node:net';

/** Returns the port in the environment variable `variableName`, where 0 means any free port. */
export async function resolvePort(variableName, defaultPort) {
  const requestedPort = process.env[variableName] || defaultPort;
  const probe = createServer();
  try {
    await once(probe.listen(Number(requestedPort), '127.0.0.1'), 'listening');
  } catch (cause) {
    throw new Error(
      `Cannot listen on port ${requestedPort} (${cause.code}). ` +
        `Set ${variableName} to another port, or to 0 for any free one.`,
      { cause },
    );
  }
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}
