import AxeBuilder from '@axe-core/playwright';
import {expect} from '@playwright/test';

const STANDARDS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const CONTROLS =
  'input, textarea, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab], [role=slider]';

const smallControls = page =>
  page
    .locator(CONTROLS)
    .filter({visible: true})
    .evaluateAll(controls =>
      controls
        .filter(
          ({offsetWidth, offsetHeight}) =>
            Math.min(offsetWidth, offsetHeight) < 44,
        )
        .map(control => control.ariaLabel),
    );

/** Holds what is on screen against WCAG AA, and every control against 44 px. */
export const expectAccessible = async page => {
  const {violations} = await new AxeBuilder({page})
    .withTags(STANDARDS)
    .analyze();
  expect(
    violations.flatMap(({id, nodes}) =>
      nodes.map(({html}) => `${id}: ${html}`),
    ),
  ).toEqual([]);
  expect(await smallControls(page)).toEqual([]);
};
