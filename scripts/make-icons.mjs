// Renders assets/icon.svg for both systems. CHROMIUM names the browser, if it is not Debian's.
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';

const ROOT = new URL('../', import.meta.url);
const SVG = readFileSync(new URL('assets/icon.svg', ROOT), 'utf8');
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

// A launcher may mask all but the middle 66 of an adaptive icon's 108 dp.
const ADAPTIVE = 'svg { scale: 0.64 } #ground { display: none }';
const SILHOUETTE = `#ground, #ruling { display: none } path { stroke: white }
  #axes, #diagonal { stroke-width: 48px } #diagonal { stroke-dasharray: 0 420 120 62 120 62 120 }
  #curve { stroke-width: 88px }`;

const ANDROID_ICONS = [
  ['mipmap', 'ic_launcher', 48, 'svg { border-radius: 12% }'],
  ['mipmap', 'ic_launcher_round', 48, 'svg { border-radius: 50% }'],
  ['mipmap', 'ic_launcher_foreground', 108, ADAPTIVE],
  ['mipmap', 'ic_launcher_monochrome', 108, `${ADAPTIVE} ${SILHOUETTE}`],
  ['drawable', 'ic_notification', 24, `svg { scale: 1.2 } ${SILHOUETTE}`],
];

const browser = await chromium.launch({
  executablePath: process.env.CHROMIUM ?? '/usr/bin/chromium',
});
const page = await browser.newPage();

async function render(path, pixels, css = '') {
  await page.setViewportSize({ width: pixels, height: pixels });
  await page.setContent(
    `<style>body { margin: 0; overflow: hidden } svg { display: block } ${css}</style>${SVG}`,
  );
  // The App Store refuses an icon with an alpha channel.
  await page.screenshot({ path: new URL(path, ROOT).pathname, omitBackground: css !== '' });
}

await render('ios/FilmExposure/Images.xcassets/AppIcon.appiconset/icon.png', 1024);
for (const [density, scale] of Object.entries(DENSITIES)) {
  for (const [type, name, dp, css] of ANDROID_ICONS) {
    await render(`android/app/src/main/res/${type}-${density}/${name}.png`, dp * scale, css);
  }
}
await browser.close();
