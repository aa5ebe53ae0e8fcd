// Records the README's animation from the built app: npm run build && node scripts/record-simulation.mjs
import {writeFileSync} from 'node:fs';
import gifenc from 'gifenc';
import {PNG} from 'pngjs';
import {startBrowser} from '../bench/support/browser.mjs';
import {routineOf} from '../e2e/support/routine.mjs';
import {play, pressKey, rideFor, stopTime} from '../e2e/support/simulation.mjs';

const {GIFEncoder, applyPalette, quantize} = gifenc;
const FILE = new URL('../docs/images/simulation.gif', import.meta.url);
const SIZE = {width: 920, height: 520};
const FRAME_MS = 60;
const SECONDS = 14;
const COLOURS = 63;
const KEEP_PIXELS = 1;

const routine = routineOf(
  'Shoulder-in to half-pass',
  [
    ['collected-trot', 'K A F'],
    ['shoulder-in', 'F B'],
    ['half-circle', 'B X', {variant: 'collected'}],
    ['half-pass', 'X F'],
    ['collected-canter', 'F A K'],
    ['travers', 'K H', {gait: 'canter'}],
    ['medium-walk', 'H C M'],
  ],
  {arena: '20x40'},
);

const film = async page => {
  await stopTime(page);
  await play(page, routine);
  await pressKey(page, 'ArrowRight');
  await rideFor(page, 1);
  const frames = [];
  while (frames.length < (SECONDS * 1000) / FRAME_MS) {
    await rideFor(page, FRAME_MS / 1000, FRAME_MS);
    frames.push(new Uint8Array(PNG.sync.read(await page.screenshot()).data));
  }
  return frames;
};

// One palette throughout, and a pixel that has not changed is left clear: that keeps the file small.
const encode = frames => {
  const samples = Buffer.concat(frames.filter((_, index) => index % 40 === 0));
  const palette = quantize(new Uint8Array(samples), COLOURS);
  const clear = palette.length;
  const gif = GIFEncoder();
  let before = null;
  for (const frame of frames) {
    const pixels = applyPalette(frame, palette);
    const changed = pixels.map((colour, at) =>
      before?.[at] === colour ? clear : colour,
    );
    gif.writeFrame(changed, SIZE.width, SIZE.height, {
      palette: before ? undefined : [...palette, [0, 0, 0]],
      colorDepth: 6,
      delay: FRAME_MS,
      transparent: true,
      transparentIndex: clear,
      dispose: KEEP_PIXELS,
    });
    before = pixels;
  }
  gif.finish();
  return gif.bytes();
};

const browser = await startBrowser();
try {
  const page = await browser.openApp({viewport: SIZE, deviceScaleFactor: 1});
  const bytes = encode(await film(page));
  writeFileSync(FILE, bytes);
  console.log(`${FILE.pathname}: ${Math.round(bytes.length / 1000)} kB`);
} finally {
  await browser.close();
}
