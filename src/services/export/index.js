import pLimit from 'p-limit';
import {numberedName, sheetHtml} from '../../core/sheets';
import {clearExports, shareFiles, textFile} from './files';
import {makePdf} from './pdf';
import {pngFile} from './png';

// Each `prepare…` makes its files and gives a function that hands them to the user.

// 300 dpi. An A4 page is then 8.7 million pixels, half of what iOS allows a canvas.
const PX_PER_PT = 300 / 72;
// Longer than Android's own 30 s, so that its converter is free again for a retry.
const TIME_LIMIT_MS = 35000;
const FRAME_MS = 20;

// iOS never answers if a PDF fails to load.
const inTime = work =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(reject, TIME_LIMIT_MS, new Error('Timed out'));
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });

// The PDF library cannot do two at once, and each export clears the last one's files.
const oneAtATime = pLimit(1);
const afresh = prepare =>
  oneAtATime(async () => {
    await clearExports();
    return prepare();
  });

export const forgetExports = () => oneAtATime(clearExports);

const prepareFiles = (sources, {name, extension, onProgress}, makeFile) =>
  afresh(async () => {
    const files = [];
    for (const [index, source] of sources.entries()) {
      onProgress?.(index / sources.length);
      const fileName = numberedName(name, extension, index, sources.length);
      files.push(await makeFile(source, fileName));
    }
    return () => shareFiles(files);
  });

export const preparePdf = ({sheet, name, language}) =>
  afresh(async () => {
    // Lets the button show that it is busy before a long sheet is drawn.
    await new Promise(resolve => setTimeout(resolve, FRAME_MS));
    return inTime(makePdf({...sheet, name, html: sheetHtml(sheet, language)}));
  });

/** One picture a page. On a phone, `showPage(page, widthPx)` must mount a page and give its view. */
export const preparePng = ({sheet, name, showPage, onProgress}) =>
  prepareFiles(
    sheet.pages,
    {name, extension: 'png', onProgress},
    (page, fileName) =>
      inTime(
        pngFile({sheet, page, pxPerPt: PX_PER_PT, name: fileName, showPage}),
      ),
  );

export const prepareDesignFiles = ({files, name}) =>
  prepareFiles(files, {name, extension: 'json'}, (pieces, fileName) =>
    textFile(fileName, 'application/json', pieces),
  );
