import { parseArgs } from 'node:util';
import { buildConfiguredServer } from '../buildConfiguredServer.js';
import { loadConfig } from '../config.js';
import { ADMIN_COMMANDS } from './adminCommands.js';

const USAGE = [
  'Usage:',
  ...ADMIN_COMMANDS.map(({ name, usage = '' }) => `npm run admin -- ${name} ${usage}`.trim()),
].join('\n  ');

async function runAdminCommand([commandName, ...args]) {
  const command = ADMIN_COMMANDS.find(({ name }) => name === commandName);
  if (!command) throw new Error(USAGE);
  const { options, positionalCount = 0 } = command;
  const { positionals, values } = parseArgs({ args, options, allowPositionals: true });
  if (positionals.length !== positionalCount) throw new Error(USAGE);

  const app = await buildConfiguredServer(loadConfig(process.env));
  try {
    await app.ready();
    for (const line of await command.run(app, positionals, values)) console.log(line);
  } finally {
    await app.close();
  }
}

try {
  await runAdminCommand(process.argv.slice(2));
} catch (error) {
  console.error(error.message || error.code);
  process.exitCode = 1;
}
