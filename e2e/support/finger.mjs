const between = (from, to, share) => ({
  x: from.x + (to.x - from.x) * share,
  y: from.y + (to.y - from.y) * share,
});

export const centreOf = async locator => {
  const {x, y, width, height} = await locator.boundingBox();
  return {x: x + width / 2, y: y + height / 2};
};

// Playwright has no touch drag, so touches go through the DevTools protocol.
export const createFinger = async page => {
  const session = await page.context().newCDPSession(page);
  const send = (type, points) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map(({x, y}, id) => ({x, y, id})),
    });
  const down = (...points) => send('touchStart', points);
  const move = (...points) => send('touchMove', points);
  const up = () => send('touchEnd', []);

  const slide = async (starts, ends, moves = 12) => {
    for (let index = 1; index <= moves; index++) {
      await move(
        ...starts.map((start, id) => between(start, ends[id], index / moves)),
      );
    }
  };
  const sweep = async (starts, ends, {moves, holdMs = 0} = {}) => {
    await down(...starts);
    await page.waitForTimeout(holdMs);
    await slide(starts, ends, moves);
    await page.waitForTimeout(holdMs);
    await up();
  };

  return {
    down,
    move,
    slide,
    up,
    cancel: () => send('touchCancel', []),
    drag: (from, to, options) => sweep([from], [to], options),
    pinch: sweep,
  };
};
