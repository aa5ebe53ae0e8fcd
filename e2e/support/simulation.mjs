import {button, openItem} from './app.mjs';

// Frames go on being drawn, but their time stands still until `rideFor` moves it.
const takeOverFrameTime = () => {
  const requestFrame = window.requestAnimationFrame.bind(window);
  const waiting = new Map();
  const channel = new MessageChannel();
  let nowMs = 0;
  let lastId = 0;
  let isRequested = false;
  const runFrame = () => {
    const callbacks = [...waiting.values()];
    waiting.clear();
    callbacks.forEach(callback => callback(nowMs));
  };
  window.cancelAnimationFrame = id => waiting.delete(id);
  window.requestAnimationFrame = callback => {
    waiting.set(++lastId, callback);
    if (!isRequested) {
      isRequested = true;
      requestFrame(() => {
        isRequested = false;
        runFrame();
      });
    }
    return lastId;
  };
  window.passFrames = async (count, frameMs) => {
    for (let frame = 0; frame < count; frame++) {
      nowMs += frameMs;
      runFrame();
      await new Promise(resolve => {
        channel.port1.onmessage = resolve;
        channel.port2.postMessage(null);
      });
    }
  };
};

export const stopTime = async page => {
  await page.addInitScript(takeOverFrameTime);
  await page.reload();
  await page.getByRole('tablist').waitFor();
};

// A change of speed or mode reaches the clock a few frames after the tap.
const SETTLING_FRAMES = 8;

/** Lets `seconds` pass on a page whose time is stopped, in frames `frameMs` long. */
export const rideFor = async (page, seconds, frameMs = 50) => {
  const pass = (...frames) =>
    page.evaluate(args => window.passFrames(...args), frames);
  await pass(SETTLING_FRAMES, 0);
  await pass(Math.round((seconds * 1000) / frameMs), frameMs);
  await pass(SETTLING_FRAMES, 0);
};

export const play = async (page, routine) => {
  await openItem(page, routine);
  await button(page, 'Play').tap();
  await page.getByTestId('arena-view').waitFor();
};

export const pressKey = async (page, key, times = 1) => {
  for (let press = 0; press < times; press++) {
    await page.keyboard.press(key);
  }
};
