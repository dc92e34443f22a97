import { spawn } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '../domain/time/durations';
import { jobs } from '../functions/src/dispatch/jobs';
import { loginsText } from './demo/logins';
import { seedDemoFamily } from './demo/seedDemoFamily';
import { functionUrl } from './emulators';
import { Stage } from './stage/stage';

async function repeat(interval: number, work: () => Promise<void>): Promise<never> {
  for (;;) {
    await work().catch(console.error);
    await sleep(interval);
  }
}

async function runAllJobs(): Promise<void> {
  for (const name of Object.keys(jobs)) {
    const response = await fetch(`${functionUrl('runJob')}?name=${name}`);
    if (!response.ok) console.error(`The job ${name} failed: ${await response.text()}`);
  }
}

async function serve(reach = '--localhost'): Promise<void> {
  const stage = new Stage();
  console.log('Seeding the demo family with eight weeks of history…');
  await seedDemoFamily(stage);
  console.log(loginsText);
  if (reach !== '--lan')
    console.log('This serves a simulator. For a real phone, run: npm run dev -- --lan\n');

  let printed = 0;
  void repeat(30 * SECOND, runAllJobs);
  void repeat(SECOND, async () => {
    const { mail } = await stage.inbox();
    for (const { to, text } of mail.slice(printed)) console.log(`\nMail to ${to}\n${text}\n`);
    printed = mail.length;
  });

  const expo = spawn(`expo start --go ${reach}`, { cwd: 'dev/app', shell: true, stdio: 'inherit' });
  expo.on('exit', (code) => process.exit(code ?? 0));
  process.on('SIGINT', () => undefined);
}

void serve(process.argv[2]);
