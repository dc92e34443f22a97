import { execSync } from 'node:child_process';
import { mkdtempSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Browser, Page } from 'playwright-core';
import serveFiles from 'sirv';
import { SECOND } from '../../domain/time/durations';
import { launchChromium } from '../chromium';
import { seedDemoFamily } from '../demo/demoFamily';
import { PASSWORD, Stage } from '../stage/stage';
import { seedCrowdedFamily } from './crowdedFamily';
import { tourEmails, tours, type Step, type Tour } from './tours';

// Pictures of every screen on a small phone. `SCREENS` is a pattern for the names that are wanted.

const PORT = 8090;
const wanted = new RegExp(process.env.SCREENS ?? '');

async function settle(page: Page): Promise<void> {
  await page.locator('[role=button]:visible').first().waitFor();
  await page.waitForTimeout(250);
  await page
    .locator('[aria-label=Loading]:visible, [aria-busy=true]:visible')
    .first()
    .waitFor({ state: 'detached' });
}

async function follow(page: Page, steps: Step[]): Promise<void> {
  await page.goto(`http://127.0.0.1:${PORT}`);
  await settle(page);
  for (const step of steps) {
    // The last match is in the topmost sheet.
    if (typeof step === 'string')
      await page.locator(`[role][aria-label^="${step}"]:visible`).last().click();
    else await page.locator(`input[aria-label^="${step[0]}"]:visible`).last().fill(step[1]);
    await settle(page);
  }
  await page.waitForTimeout(700);
}

async function takeTour(
  browser: Browser,
  tourName: string,
  { entry, stops, viewport = { width: 360, height: 640 } }: Tour,
  colorScheme: 'light' | 'dark',
): Promise<void> {
  const pictures = Object.entries(stops)
    .map(([stop, steps]) => ({ name: `${colorScheme}-${tourName}-${stop}`, steps }))
    .filter(({ name }) => wanted.test(name));
  if (pictures.length === 0) return;

  const page = await browser.newPage({
    viewport,
    deviceScaleFactor: 2,
    locale: 'en-GB',
    colorScheme,
  });
  page.setDefaultTimeout(15 * SECOND);
  page.on('pageerror', (error) => console.error(`${tourName}: ${error.message}`));
  await follow(page, entry);
  for (const { name, steps } of pictures) {
    await follow(page, steps).catch((error: Error) => {
      console.error(`${name}: ${error.message}`);
      process.exitCode = 1;
    });
    await page.screenshot({ path: `dev/screenshots/output/${name}.png` });
  }
  await page.close();
}

async function takeScreenshots(): Promise<void> {
  const site = mkdtempSync(join(tmpdir(), 'chorelark-'));
  execSync(`expo export --platform web --output-dir "${site}"`, {
    cwd: 'dev/app',
    stdio: 'inherit',
  });
  createServer(serveFiles(site, { dotfiles: true }))
    .listen(PORT, '127.0.0.1')
    .unref();

  const stage = new Stage();
  await seedDemoFamily(stage);
  await seedCrowdedFamily(stage, tourEmails.crowded);
  await stage.createHome({ email: tourEmails.empty });
  await stage.createAccount(tourEmails.newcomer);
  await stage.server.auth.createUser({ email: tourEmails.unconfirmed, password: PASSWORD });
  await stage.close();

  const browser = await launchChromium();
  for (const [name, tour] of Object.entries(tours)) {
    await Promise.all([
      takeTour(browser, name, tour, 'light'),
      takeTour(browser, name, tour, 'dark'),
    ]);
  }
  await browser.close();
}

void takeScreenshots();
