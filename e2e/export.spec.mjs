import {PNG} from 'pngjs';
import {expectAccessible} from './support/access.mjs';
import {
  addItems,
  button,
  closeSheet,
  item,
  libraryRow,
  openFile,
  openItem,
  openTab,
} from './support/app.mjs';
import {courseWith} from './support/course.mjs';
import {
  choose,
  download,
  print,
  readAsPdf,
  watchPrinting,
} from './support/export.mjs';
import {centreOf} from './support/finger.mjs';
import {longRoutine, routineOf} from './support/routine.mjs';
import {expect, test} from './support/test.mjs';

const AWKWARD_TITLE = '<b>Kür</b> & "A/B" #1';

const preview = page => page.getByTestId('sheet-preview');

const openExport = async (page, saved) => {
  await openItem(page, saved);
  await watchPrinting(page);
  await button(page, 'Export').tap();
};

const planLinking = (title, linkedIds) =>
  item('plan', title, {
    goal: 'A calm round',
    exercises: linkedIds.map((linkedId, index) => ({
      id: `e${index}`,
      name: `Exercise ${index + 1}`,
      minutes: 15,
      instructions: 'Look up and count.',
      linkedId,
    })),
  });

const pageCount = async page =>
  Number(/of (\d+)$/.exec(await preview(page).textContent())[1]);

test('check 10: PDF export', async ({page, context}) => {
  await openExport(
    page,
    routineOf(AWKWARD_TITLE, [
      ['working-trot', 'A C'],
      ['halt', 'C'],
    ]),
  );
  await choose(page, 'PDF');
  await choose(page, 'A4');
  const {html, name} = await print(page);
  const {pages, sizePt} = await readAsPdf(context, html);

  expect(name).toBe('b-Kür-b-A-B-1');
  expect(sizePt).toEqual([595, 842]);
  expect(pages).toHaveLength(1);
  expect(pages[0]).toContain(AWKWARD_TITLE);
  expect(pages[0]).toContain('1 A → C Working trot 19 s 0:19');
  expect(pages[0]).toContain('2 At C Halt 4 s 0:23');
  expect(pages[0]).toContain('Total time 0:23');
  await expect(page).toHaveTitle('Equestrian Training Planner');
});

test('a long routine prints as vectors on the pages that the preview counts', async ({
  page,
  context,
}) => {
  await openExport(page, longRoutine(90));
  await choose(page, 'Letter');
  await choose(page, 'Landscape');
  const {pages, sizePt, hasBitmap} = await readAsPdf(
    context,
    (await print(page)).html,
  );

  expect(sizePt).toEqual([792, 612]);
  expect(hasBitmap).toBe(false);
  expect(pages).toHaveLength(await pageCount(page));
  pages.forEach((text, index) =>
    expect(text).toContain(`Page ${index + 1} of ${pages.length}`),
  );
  expect(pages[2]).toMatch(/^NO\. LETTERS MOVEMENT/);
  expect(pages.join(' ')).toContain(
    'Shoulder-in left 30° to the line · 3 tracks',
  );
});

test('a plan prints the diagrams of what it links to', async ({
  page,
  context,
}) => {
  const course = courseWith([{x: 10, y: 20, heightCm: 85}], {title: 'Grid A'});
  await addItems(page, [
    course,
    planLinking('Tuesday', [course.id, 'builtin:canter-zig-zag']),
  ]);
  await watchPrinting(page);
  await libraryRow(page, 'Tuesday').tap();
  await button(page, 'Export').tap();
  const {html} = await print(page);
  const {pages} = await readAsPdf(context, html);

  expect(pages[0]).toContain('A calm round');
  expect(pages[0]).toContain('Exercise 1 Look up and count.');
  expect(pages[0]).toContain('Total time 30 min');
  expect(pages.join(' ')).toMatch(
    /Grid A.*1 Vertical 85 cm.*Canter zig-zag.*Diagrams/,
  );

  // A phone's converter sets the paper itself, rounded down, and may ignore @page and shrink to fit.
  const converted = await readAsPdf(context, html.replace(/@page{.*?}/, ''), {
    width: '8.263in',
    height: '11.694in',
    scale: 0.8,
  });
  expect(converted.pages.map(text => text.match(/Page \d+ of \d+/g))).toEqual(
    pages.map((_, index) => [`Page ${index + 1} of ${pages.length}`]),
  );
});

test('the preview follows the options, and turns by swipe or button', async ({
  page,
  finger,
}) => {
  await openExport(page, {...longRoutine(40), description: 'Breathe out.'});
  const paper = button(page, /^Preview/);
  const aspect = async () => {
    const {width, height} = await paper.boundingBox();
    return width / height;
  };
  expect(await aspect()).toBeCloseTo(595 / 842);
  await expect(paper).toContainText('Breathe out.');
  await page.getByRole('switch', {name: 'Notes'}).tap();
  await expect(paper).not.toContainText('Breathe out.');
  await choose(page, 'Letter');
  await choose(page, 'Landscape');
  expect(await aspect()).toBeCloseTo(792 / 612);

  const {y} = await centreOf(paper);
  await finger.drag({x: 340, y}, {x: 60, y});
  await expect(paper).toHaveCount(1);
  await expect(paper).toContainText('Page 2 of');
  while (await button(page, 'Next page').isEnabled()) {
    await button(page, 'Next page').tap();
  }
  const pagesWithTable = await pageCount(page);
  await page.getByRole('switch', {name: 'Movement table'}).tap();
  expect(await pageCount(page)).toBeLessThan(pagesWithTable);
  await expect(paper).toBeInViewport({ratio: 0.99});

  await expectAccessible(page);
  await paper.tap();
  await expect(page.getByRole('dialog')).toContainText('Travers left');
  await expectAccessible(page);
  await closeSheet(page);
});

test('each page becomes a PNG at 300 dpi with clear margins', async ({
  page,
}) => {
  await openExport(page, {
    ...longRoutine(20),
    title: AWKWARD_TITLE,
    description: `${'Wide words, '.repeat(60)}\u001b`,
  });
  await choose(page, 'PNG');
  const files = await download(page, 'Share / Print', await pageCount(page));
  expect(files.length).toBeGreaterThan(1);

  files.forEach(({name, bytes}, index) => {
    expect(name).toBe(`b-Kür-b-A-B-1-${index + 1}.png`);
    const {width, height, data} = PNG.sync.read(bytes);
    expect([width, height]).toEqual([2479, 3508]);
    const ink = {inside: 0, inMargin: 0};
    for (let at = 0; at < width * height; at++) {
      const [x, y] = [at % width, Math.floor(at / width)];
      const isMargin =
        x < 140 || x > width - 140 || y < 140 || y > height - 100;
      if (data[at * 4] < 250 || data[at * 4 + 3] < 255) {
        ink[isMargin ? 'inMargin' : 'inside'] += 1;
      }
    }
    expect(ink.inMargin).toBe(0);
    expect(ink.inside).toBeGreaterThan(20000);
  });
});

test('a touch browser shares the PNG, and cancelling does nothing', async ({
  page,
}) => {
  await openExport(page, courseWith([], {title: 'Grid A'}));
  await page.evaluate(() => {
    navigator.canShare = () => true;
    navigator.share = async ({files}) => {
      window.shared = files.map(({name, type}) => [name, type]);
      throw new DOMException('Cancelled', 'AbortError');
    };
  });
  const downloads = [];
  page.on('download', each => downloads.push(each));
  await choose(page, 'PNG');
  await button(page, 'Share / Print').tap();
  await expect
    .poll(() => page.evaluate(() => window.shared))
    .toEqual([['Grid-A.png', 'image/png']]);
  await expect(button(page, 'Share / Print')).toBeVisible();
  await expect(page.getByText("Couldn't export")).toBeHidden();
  expect(downloads).toEqual([]);
});

test('a failure offers a retry', async ({page}) => {
  await openExport(page, courseWith([], {title: 'Grid A'}));
  await page.evaluate(() => {
    const {prototype} = OffscreenCanvas;
    const {convertToBlob} = prototype;
    prototype.convertToBlob = () => {
      prototype.convertToBlob = convertToBlob;
      throw new Error('Out of memory');
    };
  });
  await choose(page, 'PNG');
  await button(page, 'Share / Print').tap();
  await expect(page.getByText("Couldn't export")).toBeVisible();
  const [{name}] = await download(page, 'Try again');
  expect(name).toBe('Grid-A.png');
});

test('a shared plan opens on another device with its course', async ({
  page,
  browser,
  appUrl,
}) => {
  const course = courseWith([{x: 10, y: 20}], {title: 'Grid A'});
  await addItems(page, [
    course,
    longRoutine(1),
    planLinking('Tuesday', [course.id]),
  ]);
  await libraryRow(page, 'Tuesday').tap();
  await button(page, 'Export').tap();
  await choose(page, 'Design file');
  await expect(page.getByText('With 1 linked design')).toBeVisible();
  await expectAccessible(page);
  const [{name, bytes}] = await download(page, 'Share file');
  expect(name).toBe('Tuesday.json');

  const pupil = await browser.newPage();
  await pupil.goto(appUrl);
  await openFile(pupil, bytes);
  await expect(pupil.getByText('2 items added')).toBeVisible();
  await libraryRow(pupil, 'Tuesday').click();
  await expect(pupil.getByText('Grid A').filter({visible: true})).toBeVisible();
  await pupil.close();
});

test('a backup brings everything back after all data is deleted', async ({
  page,
}) => {
  const course = courseWith([{x: 10, y: 20}]);
  await addItems(page, [
    course,
    longRoutine(10),
    planLinking('Tuesday', [course.id]),
  ]);
  await openTab(page, 'Settings');
  const [before] = await download(page, 'Back up the library');
  expect(before.name).toMatch(/^Equestrian-backup-\d{4}-\d\d-\d\d\.json$/);
  await button(page, 'Delete all data').tap();
  await button(page, 'Delete everything').tap();
  await openTab(page, 'Library');
  await expect(page.getByText('Nothing saved yet')).toBeVisible();

  await openFile(page, before.bytes);
  await expect(page.getByText('3 items added')).toBeVisible();
  await expect(page.getByTestId('library-row')).toHaveCount(3);
  await openFile(page, before.bytes);
  await expect(page.getByText(/already in your library/)).toBeVisible();
});
