import { spawn } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { PROJECT_ID } from './emulators';

// `npm run dev`: starts the emulators around dev/serve.ts, and they stop when it does.

/** The emulators ask for no password, so they leave loopback only when told to. */
function lanConfig(): string {
  writeFileSync(
    'firebase.lan.json',
    readFileSync('firebase.dev.json', 'utf8').replaceAll('127.0.0.1', '0.0.0.0'),
  );
  return 'firebase.lan.json';
}

const reach = process.argv.includes('--lan') ? '--lan' : '--localhost';
const config = reach === '--lan' ? lanConfig() : 'firebase.dev.json';

console.log('Starting the Firebase emulators…');
const emulators = spawn(
  `firebase emulators:exec --config ${config} --project ${PROJECT_ID} --log-verbosity QUIET "tsx dev/serve.ts ${reach}"`,
  {
    shell: true,
    stdio: 'inherit',
    env: { ...process.env, METADATA_SERVER_DETECTION: 'none', npm_config_offline: 'true' },
  },
);

// Ctrl-C reaches the emulators too. This process waits for them, so that their ports are free.
process.on('SIGINT', () => undefined);
emulators.on('exit', (code) => process.exit(code ?? 0));
