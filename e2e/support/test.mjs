import {test as base, expect} from '@playwright/test';
import {serveApp} from '../../bin/serve.mjs';
import {createFinger} from './finger.mjs';

export {expect};

// `page` arrives on the Library of a fresh install; any error it logs fails the test.
export const test = base.extend({
  appUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright demands the pattern
    async ({}, provide) => {
      const server = await serveApp(0);
      await provide(server.url);
      server.close();
    },
    {scope: 'worker'},
  ],
  errors: async ({context}, provide) => {
    const errors = [];
    context.on('weberror', event => errors.push(event.error().stack));
    context.on(
      'console',
      line => line.type() === 'error' && errors.push(line.text()),
    );
    await provide(errors);
  },
  page: async ({page, appUrl, errors}, provide) => {
    await page.goto(appUrl);
    await page.getByRole('tablist').waitFor();
    await provide(page);
    expect(errors).toEqual([]);
  },
  finger: async ({page}, provide) => provide(await createFinger(page)),
});
