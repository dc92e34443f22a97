import { execSync } from 'node:child_process';
import { mkdtempSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Browser, Locator, Page } from 'playwright-core';
import serveFiles from 'sirv';
import { addDays } from '../../domain/time/days';
import { SECOND } from '../../domain/time/durations';
import { dayAt, instantOf } from '../../domain/time/zones';
import { translatorFor } from '../../domain/words/translator';
import { launchChromium } from '../chromium';
import { seedDemoFamily } from '../demo/seedDemoFamily';
import { HOME_ZONE } from '../stage/person';
import { PASSWORD, Stage } from '../stage/stage';
import { seedBoardFamily } from './boardFamily';
import { seedCrowdedFamily } from './crowdedFamily';
import { cutTextOn } from './cutText';
import { inEnglish, language, locale } from './inEnglish';
import { seedLargeFamily } from './largeFamily';
import { leaveBoard } from './tours/boardTours';
import { tourEmails, type Step, type Tour } from './tours/tour';
import { tours } from './tours/tours';
import { seedTroubledFamilies } from './troubledFamilies';

// Pictures of every screen on a small phone. `SCREENS` is a pattern for the names that are wanted.

const PORT = 8090;
const wanted = new RegExp(process.env.SCREENS ?? '');

async function settle(page: Page): Promise<void> {
  await page.locator('[role=button]:visible').first().waitFor();
  await page.waitForTimeout(250);
  const loading = translatorFor(language)('common.loading');
  const pending = page.locator(`[aria-label="${loading}"]:visible, [aria-busy=true]:visible`);
  while ((await pending.count()) > 0) {
    await pending.first().waitFor({ state: 'detached' });
    await page.waitForTimeout(250);
  }
}

/** The last match is in the topmost sheet. */
async function controlLabelled(page: Page, selector: string, start: string): Promise<Locator> {
  const controls = page.locator(`${selector}[aria-label]:visible`);
  for (let tries = 0; tries < 60; tries += 1) {
    const labels = await controls.evaluateAll((elements) =>
      elements.map(({ ariaLabel }) => ariaLabel ?? ''),
    );
    const found = labels.findLast((label) =>
      inEnglish(label).some((text) => text.startsWith(start)),
    );
    if (found) return controls.and(page.getByLabel(found, { exact: true })).last();
    await page.waitForTimeout(250);
  }
  throw new Error(`No control is labelled “${start}”`);
}

async function follow(page: Page, steps: Step[]): Promise<void> {
  await page.goto(`http://127.0.0.1:${PORT}`);
  await settle(page);
  for (const step of steps) {
    if (typeof step === 'string') await (await controlLabelled(page, '[role]', step)).click();
    else await (await controlLabelled(page, ':is(input, textarea)', step[0])).fill(step[1]);
    await settle(page);
  }
  await page.waitForTimeout(700);
}

async function takeTour(
  browser: Browser,
  tourName: string,
  { entry, stops, time, daysAhead = 0, viewport = { width: 360, height: 640 } }: Tour,
  colorScheme: 'light' | 'dark',
): Promise<void> {
  const pictures = Object.entries(stops)
    .map(([stop, steps]) => ({ name: `${colorScheme}-${tourName}-${stop}`, steps }))
    .filter(({ name }) => wanted.test(name));
  if (pictures.length === 0) return;

  const page = await browser.newPage({
    viewport,
    deviceScaleFactor: 2,
    locale,
    colorScheme,
  });
  page.setDefaultTimeout(15 * SECOND);
  page.on('pageerror', (error) => console.error(`${tourName}: ${error.message}`));
  // With only loopback a browser says that it is offline, and screens would not show as loading.
  await page.addInitScript("Object.defineProperty(navigator, 'onLine', { value: true })");
  const day = addDays(dayAt(new Date(), HOME_ZONE), daysAhead);
  if (time) await page.clock.setSystemTime(instantOf(day, time, HOME_ZONE));
  await follow(page, entry);
  for (const { name, steps } of pictures) {
    await follow(page, steps).catch((error: Error) => {
      console.error(`${name}: ${error.message}`);
      process.exitCode = 1;
    });
    await page.screenshot({ path: `dev/screenshots/output/${name}.png` });
    for (const text of new Set(await cutTextOn(page))) console.log(`${name}: “${text}” is cut`);
  }
  // A household has room for only so many boards.
  if (tourName.startsWith('board')) await follow(page, leaveBoard);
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
  await seedLargeFamily(stage, tourEmails.large);
  await seedBoardFamily(stage, tourEmails.board);
  await seedTroubledFamilies(stage);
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
