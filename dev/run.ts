import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

const apiPort = process.env.PORT ?? '4000';
const appPort = process.env.APP_PORT ?? '8081';
const children: ChildProcess[] = [];

const stopAll = () => children.forEach((child) => child.kill());

function keep<Child extends ChildProcess>(child: Child): Child {
  children.push(child);
  child.on('exit', (code) => {
    process.exitCode ||= code ?? 0;
    stopAll();
  });
  return child;
}

async function main() {
  process.on('SIGINT', stopAll).on('SIGTERM', stopAll);

  const api = keep(
    spawn(process.execPath, ['--import', 'tsx', path.join(__dirname, 'server/main.ts')], {
      stdio: ['ignore', 'pipe', 'inherit'],
    }),
  );
  api.stdout.pipe(process.stdout);
  // The API's first line says that it is up. If it fails instead, its one line is all there is to read.
  await once(api.stdout, 'data');

  console.log(`App: http://localhost:${appPort}`);
  keep(
    spawn(
      process.execPath,
      [require.resolve('expo/bin/cli'), 'start', '--web', '--port', appPort],
      {
        cwd: __dirname,
        stdio: 'inherit',
        env: {
          BROWSER: 'none',
          ...process.env,
          EXPO_OFFLINE: '1',
          EXPO_NO_TELEMETRY: '1',
          EXPO_NO_TYPESCRIPT_SETUP: '1',
          EXPO_PUBLIC_API_URL: `http://127.0.0.1:${apiPort}`,
        },
      },
    ),
  );
}

void main();
