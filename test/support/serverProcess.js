import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

/** `relativePath` is relative to this file. */
export function spawnScript(relativePath, args, env) {
  const scriptPath = fileURLToPath(new URL(relativePath, import.meta.url));
  const child = spawn(process.execPath, [scriptPath, ...args], { env: { ...process.env, ...env } });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk) => {
      output += chunk;
    });
  }
  const exited = once(child, 'close').then(([exitCode]) => ({ exitCode, output }));

  async function waitForOutput(pattern) {
    while (!pattern.test(output)) {
      const hasExited = await Promise.race([once(child.stdout, 'data').then(() => false), exited]);
      if (hasExited)
        throw new Error(`${relativePath} exited before printing ${pattern}:\n${output}`);
    }
    return output.match(pattern);
  }

  function stop(signal = 'SIGTERM') {
    child.kill(signal);
    return exited;
  }

  return { pid: child.pid, exited, waitForOutput, stop };
}

/** Runs what `npm start` runs. `stop(signal)` resolves to `{exitCode, output}`. */
export async function startServerProcess(env) {
  const serverProcess = spawnScript('../../server/main.js', [], { ...env, LOG_LEVEL: 'debug' });
  const [, url] = await serverProcess.waitForOutput(/Server listening at ([^"]+)"/);
  return { ...serverProcess, url };
}

/** Runs what `npm run admin` runs, and resolves to `{exitCode, output}`. */
export function runAdminProcess(args, env) {
  return spawnScript('../../server/admin/main.js', args, env).exited;
}
