import {readFile} from 'node:fs/promises';
import {extractText, getDocumentProxy} from 'unpdf';
import {button} from './app.mjs';
import {radio} from './routine.mjs';

export const choose = (page, name) => radio(page, name).tap();

/** Stands in for the print dialog: `window.printed` collects what each frame prints. */
export const watchPrinting = page =>
  page.evaluate(() => {
    window.printed = [];
    const record = ({target: frame}) => {
      if (frame.contentWindow) {
        frame.contentWindow.print = () =>
          window.printed.push({html: frame.srcdoc, name: document.title});
      }
    };
    document.addEventListener('load', record, {capture: true});
  });

export const print = async page => {
  const count = await page.evaluate(() => window.printed.length);
  await button(page, 'Share / Print').tap();
  const printed = await page.waitForFunction(at => window.printed[at], count);
  return printed.jsonValue();
};

/** Prints HTML to a real PDF, and reads each page's text and the paper's size in points. */
export const readAsPdf = async (
  context,
  html,
  paper = {preferCSSPageSize: true},
) => {
  const printer = await context.newPage();
  await printer.setContent(html);
  const bytes = await printer.pdf(paper);
  await printer.close();
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const {text} = await extractText(pdf);
  return {
    pages: text.map(page => page.replace(/\s+/g, ' ')),
    sizePt: (await pdf.getPage(1)).view.slice(2).map(Math.round),
    hasBitmap: bytes.includes('/Subtype /Image'),
  };
};

export const download = async (page, buttonName, count = 1) => {
  const started = [];
  const all = page.waitForEvent('download', {
    predicate: each => started.push(each) === count,
    timeout: 100000,
  });
  await button(page, buttonName).tap();
  await all;
  return Promise.all(
    started.map(async each => ({
      name: each.suggestedFilename(),
      bytes: await readFile(await each.path()),
    })),
  );
};
