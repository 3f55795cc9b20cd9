import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { devNull } from 'node:os';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

function getProcessOptions(environment) {
  return {
    cwd: fileURLToPath(new URL('../..', import.meta.url)),
    // DOTENV_PATH keeps a developer's own .env out of the tests.
    env: { DOTENV_PATH: devNull, HOST: '127.0.0.1', PORT: '0', ...environment },
  };
}

/** Runs a script with only the given variables. Rejects with `code` and `stderr` on failure. */
export function runScript(scriptPath, environment) {
  return promisify(execFile)(process.execPath, [scriptPath], getProcessOptions(environment));
}

/** Starts an entry point on a free port, with only the given variables. */
export async function startServerProcess(scriptPath, environment) {
  const child = spawn(process.execPath, [scriptPath], {
    ...getProcessOptions(environment),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitEvent = once(child, 'exit');
  const lines = createInterface({ input: child.stdout })[Symbol.asyncIterator]();

  async function waitForLine(pattern) {
    const { value, done } = await lines.next();
    if (done) throw new Error(`${scriptPath} exited before it printed ${pattern}`);
    return pattern.exec(value) ?? waitForLine(pattern);
  }

  /** Sends SIGTERM, and returns the exit code. */
  async function terminate() {
    child.kill('SIGTERM');
    const [exitCode] = await exitEvent;
    return exitCode;
  }

  const [, port] = await waitForLine(/^Listening on port (\d+)$/);
  return { url: `http://127.0.0.1:${port}`, waitForLine, terminate };
}
