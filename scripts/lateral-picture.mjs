// Photographs the guide for the docs: `npm run build && node scripts/lateral-picture.mjs`.
import {fileURLToPath} from 'node:url';
import {startBrowser} from '../bench/support/browser.mjs';
import {choose, openGuide} from '../e2e/support/guide.mjs';

const MOVEMENTS = ['Shoulder-in', 'Travers', 'Renvers', 'Half-pass'];
const SIDES = ['Left', 'Right'];
const PICTURE = new URL(
  '../docs/images/lateral-movements.png',
  import.meta.url,
);

const browser = await startBrowser();
try {
  // With reduced motion every horse stands on the same footfall, run after run.
  const page = await browser.openApp({reducedMotion: 'reduce'});
  await openGuide(page);
  const figures = [];
  for (const side of SIDES) {
    for (const movement of MOVEMENTS) {
      await choose(page, movement, side);
      const name = `${movement} ${side.toLowerCase()}`;
      const stage = page.getByRole('img', {name: `${name}, seen from above`});
      const png = await stage.screenshot();
      figures.push(
        `<figure><h2>${name}</h2><img src="data:image/png;base64,${png.toString('base64')}"></figure>`,
      );
    }
  }

  // The app's own page has the app's font.
  const sheet = await browser.openApp({
    viewport: {width: 1640, height: 900},
    deviceScaleFactor: 1,
    isMobile: false,
  });
  await sheet.evaluate(
    html => {
      document.body.innerHTML = html;
      return document.fonts.load('20px Inter-Bold');
    },
    `<style>
      main {display: grid; grid-template-columns: repeat(4, 1fr); gap: 16px; padding: 16px; background: #0d0d10}
      figure {margin: 0}
      h2 {margin: 0 0 8px; font: 20px Inter-Bold; color: #fff}
      img {display: block; width: 100%; border-radius: 12px; outline: 1px solid #35363d}
    </style><main>${figures.join('')}</main>`,
  );
  await sheet.getByRole('main').screenshot({path: fileURLToPath(PICTURE)});
} finally {
  await browser.close();
}
