import { chromium, type Browser } from 'playwright-core';
import which from 'which';

/** The Chromium on the PATH, or the one that `CHROMIUM` names. */
export function launchChromium(): Promise<Browser> {
  return chromium.launch({ executablePath: which.sync(process.env.CHROMIUM ?? 'chromium') });
}
