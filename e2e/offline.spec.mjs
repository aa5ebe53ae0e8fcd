import {button, createItem, field, goBack, libraryRow} from './support/app.mjs';
import {choose, download, print, watchPrinting} from './support/export.mjs';
import {expect, test} from './support/test.mjs';

// Longer than the time within which a second tap counts as a double tap.
const PAUSE_MS = 750;

test('check 11: offline', async ({page, context, appUrl}) => {
  const requests = [];
  context.on('request', request => requests.push(request.url()));
  page.on('websocket', socket => requests.push(socket.url()));
  const overNetwork = () =>
    requests.splice(0).filter(url => !/^(blob|data):/.test(url));

  await page.reload({waitUntil: 'networkidle'});
  expect(overNetwork().filter(url => !url.startsWith(appUrl))).toEqual([]);
  await context.setOffline(true);
  await watchPrinting(page);

  for (const kind of ['course', 'routine', 'plan']) {
    await createItem(page, kind, 'Draft');
    await goBack(page);
    await libraryRow(page, 'Draft').tap();
    await field(page, 'Title').fill(`Offline ${kind}`);

    await button(page, 'Export').tap();
    await choose(page, 'PDF');
    expect((await print(page)).html).toContain(`Offline ${kind}`);
    await page.waitForTimeout(PAUSE_MS);
    await choose(page, 'PNG');
    const [picture] = await download(page, 'Share / Print');
    expect(picture.name).toBe(`Offline-${kind}.png`);
    await page.waitForTimeout(PAUSE_MS);
    await choose(page, 'Design file');
    const [file] = await download(page, 'Share file');
    expect(JSON.parse(file.bytes).items).toMatchObject([{kind}]);
    await goBack(page);
    await goBack(page);

    await button(page, `More for Offline ${kind}`).tap();
    await button(page.getByRole('dialog'), 'Delete').tap();
    await button(page.getByRole('dialog', {name: /^Delete/}), 'Delete').tap();
    await expect(page.getByText('Nothing saved yet')).toBeVisible();
  }
  expect(overNetwork()).toEqual([]);
});
