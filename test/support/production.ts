import getPort from 'get-port';
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { until } from './until';

const built = (name) => fileURLToPath(new URL(`../../backend/dist/${name}.js`, import.meta.url));
const SERVER = built('server');

/** Runs a built entry point to its end, with these settings alone. */
export function runBuilt(name, env, args = [], input = '') {
  return new Promise((resolve) => {
    const child = execFile(
      process.execPath,
      [built(name), ...args],
      { env },
      (error, stdout, stderr) =>
        resolve({ status: error?.code ?? 0, result: stdout && JSON.parse(stdout), stderr })
    );
    child.stdin.end(input);
  });
}

/** A server as its own process: by default the production build, as `npm start` runs it. */
export async function startProcess(settings, args = [SERVER]) {
  const port = settings.PORT ?? (await getPort());
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, args, {
    env: { ...settings, PORT: port },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exited = once(child, 'exit');
  const isRunning = () => child.exitCode === null && child.signalCode === null;
  const kill = () => child.kill('SIGKILL');
  process.on('exit', kill);
  exited.then(() => process.off('exit', kill));
  await until(
    () =>
      !isRunning() ||
      fetch(`${url}/health/ready`).then(
        ({ ok }) => ok,
        () => false
      ),
    'the server is ready',
    60_000
  );
  if (!isRunning()) throw new Error('the server ended at its start');
  return {
    url,
    port,
    child,
    isRunning,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
