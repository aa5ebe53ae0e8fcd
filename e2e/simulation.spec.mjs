import {expectAccessible} from './support/access.mjs';
import {button, goBack, openItem} from './support/app.mjs';
import {centreOf} from './support/finger.mjs';
import {
  longRoutine,
  radio,
  routineOf,
  selectRow,
  total,
} from './support/routine.mjs';
import {play, pressKey, rideFor, stopTime} from './support/simulation.mjs';
import {expect, test} from './support/test.mjs';

// The movements start at 0, 11, 20 and 30 s, and the ride ends at 39 s.
const LINES = [
  ['collected-trot', 'K A F'],
  ['shoulder-in', 'F B', {note: 'Inside leg <b>at</b> the girth'}],
  ['volte', 'B'],
  ['travers', 'B M'],
];
const lesson = fields => routineOf('Lesson', LINES, fields);

const title = page => page.getByTestId('movement-title');
const caption = page => page.getByTestId('caption');
const time = page => page.getByTestId('time-gone');
const toggle = (page, name) => page.getByRole('switch', {name});
const horseAt = page =>
  centreOf(page.getByTestId('arena-view').getByTestId('horse'));
const letterAt = (page, name) =>
  centreOf(page.getByTestId('arena-view').getByText(name, {exact: true}));

test.beforeEach(({page}) => stopTime(page));

test("lasts the editor's total whatever frames are dropped, ends and replays", async ({
  page,
}) => {
  await openItem(page, lesson());
  await expect(total(page)).toHaveText('0:39');
  await button(page, 'Play').tap();
  await expect(caption(page)).toContainText('Next: Shoulder-in left');
  await rideFor(page, 12);
  await expect(title(page)).toHaveText('Shoulder-in left');
  await expect(caption(page)).toContainText('Collected trot · F → B');
  await expect(caption(page)).toContainText('Inside leg <b>at</b> the girth');
  await rideFor(page, 26.9, 2690);
  await expect(time(page)).toHaveText('0:38');
  await expect(button(page, 'Pause')).toBeVisible();
  await rideFor(page, 0.15);
  await expect(time(page)).toHaveText('0:39');
  await expect(caption(page)).toContainText('End of the ride');
  await button(page, 'Play again').tap();
  await rideFor(page, 1.5);
  await expect(time(page)).toHaveText('0:01');
});

test('the second half of a double tap on Play presses nothing', async ({
  page,
}) => {
  await openItem(page, lesson());
  const {x, y, width, height} = await button(page, 'Play').boundingBox();
  const spot = {x: x + width * 0.75, y: y + height / 2};
  // Timers stand still, so that a slow machine cannot part the two taps.
  await page.evaluate(() => {
    const startTimer = window.setTimeout;
    const held = [];
    window.setTimeout = (...timer) =>
      timer[1] > 100 ? -held.push(timer) : startTimer(...timer);
    window.releaseTimers = () => {
      window.setTimeout = startTimer;
      held.forEach(timer => window.setTimeout(...timer));
    };
  });
  await page.touchscreen.tap(spot.x, spot.y);
  await caption(page).waitFor();
  await page.touchscreen.tap(spot.x, spot.y);
  await page.evaluate(() => window.releaseTimers());
  await toggle(page, 'Rehearse').tap({trial: true});
  await expect(toggle(page, 'Rehearse')).not.toBeChecked();
  await page.touchscreen.tap(spot.x, spot.y);
  await expect(toggle(page, 'Rehearse')).toBeChecked();
});

test('changes speed, pauses, and pauses in the background', async ({page}) => {
  await play(page, lesson());
  await button(page, 'Speed: 1×').tap();
  await rideFor(page, 2.1);
  await expect(time(page)).toHaveText('0:04');
  await button(page, 'Speed: 2×').tap();
  await rideFor(page, 4);
  await expect(time(page)).toHaveText('0:06');
  await button(page, 'Pause').tap();
  await rideFor(page, 5);
  await expect(time(page)).toHaveText('0:06');

  await button(page, 'Play').tap();
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', {value: 'hidden'});
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expect(button(page, 'Play')).toBeVisible();
  await rideFor(page, 5);
  await expect(time(page)).toHaveText('0:06');
});

test('the horse follows the finger on the scrub bar, seen from A and from C', async ({
  page,
  finger,
}) => {
  await play(page, lesson());
  const bar = await page
    .getByRole('slider', {name: 'Position in the ride'})
    .boundingBox();
  const at = sec => ({
    x: bar.x + 10 + ((bar.width - 20) * sec) / 39,
    y: bar.y + bar.height / 2,
  });
  const pxFrom = async name => {
    const [horse, letter] = [await horseAt(page), await letterAt(page, name)];
    return Math.hypot(horse.x - letter.x, horse.y - letter.y);
  };
  await finger.down(at(0));
  await finger.slide([at(0)], [at(20.2)]);
  await expect(title(page)).toHaveText('Volte left');
  await expect.poll(() => pxFrom('B')).toBeLessThan(35);
  await finger.up();
  await expect(button(page, 'Pause')).toBeVisible();

  expect((await horseAt(page)).x).toBeGreaterThan(
    (await letterAt(page, 'X')).x,
  );
  await button(page, 'See from the judge at C').tap();
  await expect
    .poll(async () => (await horseAt(page)).x)
    .toBeLessThan((await letterAt(page, 'X')).x);
  expect(await pxFrom('B')).toBeLessThan(35);
  expect((await letterAt(page, 'C')).y).toBeGreaterThan(
    (await letterAt(page, 'A')).y,
  );
});

test('skips, jumps from the list and loops one movement', async ({page}) => {
  await play(page, lesson());
  await button(page, 'Next movement').tap();
  await expect(time(page)).toHaveText('0:11');
  await button(page, 'Movements').tap();
  await button(page.getByRole('dialog'), /^4, Travers left/).tap();
  await expect(time(page)).toHaveText('0:30');
  await button(page, 'Previous movement').tap();
  await expect(title(page)).toHaveText('Volte left');
  await toggle(page, 'Loop this movement').tap();
  await rideFor(page, 25.5);
  await expect(time(page)).toHaveText('0:25');
  await toggle(page, 'Loop this movement').tap();
  await rideFor(page, 10);
  await expect(title(page)).toHaveText('Travers left');
});

test('steps one footfall at a time', async ({page}) => {
  await play(page, routineOf('Walk', [['medium-walk', 'A C']]));
  await rideFor(page, 10);
  await button(page, 'Next footfall').tap();
  await expect(button(page, 'Play')).toBeVisible();
  const horseAfter = async (key, times) => {
    await pressKey(page, key, times);
    await rideFor(page, 0);
    return (await horseAt(page)).y;
  };
  const startY = await horseAfter('.', 0);
  const beatPx = startY - (await horseAfter('.', 1));
  expect(beatPx).toBeGreaterThan(2);
  expect(startY - (await horseAfter('.', 3))).toBeCloseTo(4 * beatPx, 0);
  expect(await horseAfter(',', 4)).toBeCloseTo(startY, 0);
});

test('rehearsing hides what is ahead and waits for the rider', async ({
  page,
}) => {
  await play(page, lesson());
  const lines = page
    .getByTestId('arena-view')
    .locator('[stroke-linejoin=round]');
  await expect(lines).toHaveCount(2);
  await toggle(page, 'Rehearse').tap();
  await expect(lines).toHaveCount(0);
  await rideFor(page, 30);
  await expect(title(page)).toHaveText('Collected trot');
  await expect(caption(page)).toContainText('What comes next?');
  await expect(caption(page)).not.toContainText('Shoulder-in');
  await button(page, 'Movements').tap();
  await expect(page.getByText('Not revealed yet')).toHaveCount(3);
  await button(page, 'Close').tap();
  await button(page, 'Reveal the next movement').tap();
  await rideFor(page, 30);
  await expect(title(page)).toHaveText('Shoulder-in left');
  await expect(button(page, 'Reveal the next movement')).toBeVisible();
});

test('measures lateral work and leads to the guide', async ({page}) => {
  await openItem(page, lesson());
  await selectRow(page, 2);
  await button(page, 'Play from here').tap();
  await expect(time(page)).toHaveText('0:11');
  await radio(page, 'Close-up').tap();
  await rideFor(page, 4.5);
  const figures = page.getByTestId(/^lateral-(angle|bend|tracks)$/);
  await expect(figures).toHaveText(['30°', 'Left', '3']);
  await expect(page.getByRole('img', {name: 'Head-on'})).toBeVisible();
  await expect(page.getByTestId('nearest-letter')).toHaveText('P');
  await rideFor(page, 10);
  await expect(figures).toHaveCount(0);
  await rideFor(page, 10);
  await expect(figures).toHaveText([/^3[2-8]°$/, 'Left', '4']);

  await button(page, 'Travers left: open the guide').tap();
  await expect(radio(page, 'Travers')).toBeChecked();
  await rideFor(page, 3);
  await goBack(page);
  await expect(time(page)).toHaveText('0:35');
  await expect(button(page, 'Play')).toBeVisible();
});

test('measures lateral work from its start after a gap', async ({page}) => {
  await play(
    page,
    routineOf('Gap', [
      ['working-trot', 'A X'],
      ['travers', 'F M'],
    ]),
  );
  await button(page, 'Next movement').tap();
  await expect(button(page, 'Pause')).toBeVisible();
  await expect(page.getByTestId('lateral-angle')).toBeVisible();
});

test('counts the changes and names the music', async ({page}) => {
  const lines = [
    ['tempi-changes', 'F H', {gait: 'canter', count: 5, everyStrides: 2}],
  ];
  const musicSections = [{id: 'm', name: 'Fanfare', startSec: 0, endSec: 4}];
  await play(
    page,
    routineOf('Kür', lines, {freestyle: true, targetSec: 10, musicSections}),
  );
  await expect(caption(page)).toContainText('Fanfare');
  await expect(caption(page)).toContainText('Target 0:10');
  const counts = new Set();
  for (let beat = 0; beat < 24; beat++) {
    await rideFor(page, 0.5);
    counts.add(...(await page.getByTestId('count').allTextContents()));
  }
  expect([...counts].filter(Boolean)).toEqual(
    [1, 2, 3, 4, 5].map(index => `Change ${index} of 5`),
  );
  await expect(caption(page)).not.toContainText('Fanfare');
});

test('with reduced motion it waits to be started', async ({page}) => {
  await page.emulateMedia({reducedMotion: 'reduce'});
  await page.reload();
  await play(page, lesson());
  await rideFor(page, 3);
  await expect(time(page)).toHaveText('0:00');
  await pressKey(page, 'Space');
  await rideFor(page, 3.5);
  await expect(time(page)).toHaveText('0:03');
});

test('a wide screen shows both views and the list, which follows the keys', async ({
  page,
}) => {
  await play(page, longRoutine(300));
  for (const [width, height] of [
    [844, 390],
    [820, 1180],
    [1440, 900],
  ]) {
    await page.setViewportSize({width, height});
    for (const id of ['arena-view', 'close-up', 'movement-list', 'caption']) {
      await expect(page.getByTestId(id)).toBeInViewport({ratio: 0.99});
    }
  }
  await pressKey(page, 'ArrowRight', 41);
  const current = page
    .getByTestId('movement-list')
    .locator('[aria-current=true]');
  await expect(current).toHaveAccessibleName(/^42, Shoulder-in left/);
  await expect(current).toBeInViewport();
  await expectAccessible(page);
  await pressKey(page, '0');
  await expect(time(page)).toHaveText('0:00');
});
