// Rewrites src/assets/data/printFonts.json. Needed only when the typeface changes:
//   npm install --no-save subset-font fontkit && node scripts/print-fonts.mjs
import {readFileSync, writeFileSync} from 'node:fs';
import {create} from 'fontkit';
import range from 'lodash/range.js';
import subsetFont from 'subset-font';

const FAMILIES = ['Inter-Regular', 'Inter-Bold'];
const LATIN = String.fromCodePoint(...range(0x20, 0x7f), ...range(0xa0, 0x180));
const CHARACTERS = `${LATIN}\u202f–—‘’‚“”„•…‹›€→−`;

const printFont = async family => {
  const ttf = readFileSync(`src/assets/fonts/${family}.ttf`);
  const font = create(ttf);
  const widthEm = character =>
    font.glyphForCodePoint(character.codePointAt(0)).advanceWidth /
    font.unitsPerEm;
  // Without alternate glyphs, text copied from a PDF is the text that was typed.
  const woff2 = await subsetFont(ttf, CHARACTERS, {
    targetFormat: 'woff2',
    noLayoutClosure: true,
  });
  return {
    widthsEm: [...CHARACTERS].map(each => Number(widthEm(each).toFixed(3))),
    woff2: woff2.toString('base64'),
  };
};

const families = {};
for (const family of FAMILIES) {
  families[family] = await printFont(family);
}
writeFileSync(
  'src/assets/data/printFonts.json',
  JSON.stringify({characters: CHARACTERS, families}),
);
