import {button, openTab} from './app.mjs';

export const openGuide = async page => {
  await openTab(page, 'Templates');
  await button(page, /^Lateral work guide/).tap();
  await page.getByRole('img', {name: /seen from above/}).waitFor();
};

export const option = (scope, name) =>
  scope.getByRole('radio', {name, exact: true});

export const choose = async (scope, ...names) => {
  for (const name of names) {
    await option(scope, name).tap();
  }
};
