import {randomUUID} from 'node:crypto';

export const button = (scope, name) =>
  scope.getByRole('button', {name, exact: typeof name === 'string'});

export const field = (scope, name) =>
  scope.getByRole('textbox', {name, exact: true});

// Screens below the top of the stack stay in the page, hidden.
export const shownText = (scope, text) =>
  scope.getByText(text).filter({visible: true});

export const libraryRow = (page, title) =>
  page.getByTestId('library-row').filter({hasText: title});

export const goBack = page => button(page, 'Back').tap();

export const closeSheet = page =>
  button(page.getByRole('dialog'), 'Close').tap();

export const openTab = (page, name) => page.getByRole('tab', {name}).tap();

export const createItem = async (page, kind, title) => {
  await button(page, 'New').tap();
  await button(page.getByRole('dialog'), `New ${kind}`).tap();
  if (title) {
    await field(page, 'Title').fill(title);
  }
};

export const item = (kind, title, fields = {}) => ({
  id: randomUUID(),
  kind,
  title,
  createdAt: '2027-01-01T10:00:00.000Z',
  updatedAt: '2027-01-01T10:00:00.000Z',
  ...fields,
});

export const designFile = items =>
  JSON.stringify({format: 'equestrian-training-planner', version: 1, items});

export const openFile = async (page, content) => {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Open file').click();
  await (
    await chooser
  ).setFiles({
    name: 'design.json',
    mimeType: 'application/json',
    buffer: Buffer.from(content),
  });
};

export const addItems = async (page, items) => {
  await openFile(page, designFile(items));
  await page.getByText(/items? added/).waitFor({timeout: 300000});
};

export const openItem = async (page, saved) => {
  await addItems(page, [saved]);
  await libraryRow(page, saved.title).click();
};
