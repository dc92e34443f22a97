import { lark } from '../src/theme/lark';
import { palettes } from '../src/theme/palette';
import { launchChromium } from './chromium';

const { fill, glow, white, sun } = palettes.light;

function bird(body: string, detail: string, beak: string, scale: number): string {
  return `<g transform="translate(50 50) scale(${scale}) translate(-51 -48)">
    <path d="${lark.beak}" fill="${beak}"/>
    <path d="${lark.body}" fill="${body}"/>
    <path d="${lark.eye}" fill="${detail}"/>
    <path d="${lark.wing}" fill="none" stroke="${detail}" stroke-width="7" stroke-linecap="round" stroke-linejoin="round"/>
  </g>`;
}

function silhouette(scale: number): string {
  return `<mask id="bird">${bird('white', 'black', 'white', scale)}</mask><rect width="100" height="100" fill="white" mask="url(#bird)"/>`;
}

const sky = `<linearGradient id="sky" x2="1" y2="1"><stop stop-color="${fill}"/><stop offset="1" stop-color="${glow}"/></linearGradient>
  <rect width="100" height="100" fill="url(#sky)"/>`;

// Android crops an adaptive icon to its middle two thirds.
const icons = {
  icon: { size: 1024, drawing: sky + bird(white, fill, sun, 0.78) },
  'adaptive-icon': { size: 1024, drawing: bird(white, fill, sun, 0.56) },
  'monochrome-icon': { size: 1024, drawing: silhouette(0.56) },
  'notification-icon': { size: 96, drawing: silhouette(1) },
};

async function drawIcons(): Promise<void> {
  const browser = await launchChromium();
  for (const [name, { size, drawing }] of Object.entries(icons)) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<body style="margin:0"><svg viewBox="0 0 100 100" style="display:block">${drawing}</svg></body>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: name !== 'icon' });
  }
  await browser.close();
}

void drawIcons();
