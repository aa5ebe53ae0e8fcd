// Draws the phones' icons and launch pictures from web/icon.svg.
import {readFileSync} from 'node:fs';
import {chromium} from 'playwright-core';
import {chromiumLaunchOptions} from './chromium.mjs';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/EquestrianTrainingPlanner/Images.xcassets';
const SQUARE = '#ground {rx: 0}';
// Android masks an adaptive icon down to its middle two thirds.
const MARK_ONLY =
  '#ground {display: none} #mark {scale: 0.66; transform-origin: center}';

const PICTURES = [
  {path: `${ANDROID}/mipmap-xxxhdpi/ic_launcher.png`, sizePx: 192},
  {
    path: `${ANDROID}/mipmap-xxxhdpi/ic_launcher_foreground.png`,
    sizePx: 432,
    css: MARK_ONLY,
  },
  {path: `${IOS}/AppIcon.appiconset/icon.png`, sizePx: 1024, css: SQUARE},
  {path: `${IOS}/Launch.imageset/launch.png`, sizePx: 288},
];

const browser = await chromium.launch(chromiumLaunchOptions());
for (const {path, sizePx, css = ''} of PICTURES) {
  const page = await browser.newPage({
    viewport: {width: sizePx, height: sizePx},
  });
  await page.setContent(
    `<style>body {margin: 0} ${css}</style>${readFileSync('web/icon.svg')}`,
  );
  // The App Store refuses an icon with an alpha channel.
  await page.screenshot({path, omitBackground: css !== SQUARE});
}
await browser.close();
