const WHEEL_PX_PER_DOUBLING = 300;
// A trackpad's pinch arrives as a wheel with Ctrl held, in much smaller steps.
const PINCH_PX_PER_DOUBLING = 70;

/** Calls `onZoom(pointPx, factor)` as the wheel turns over the view. Returns a function that stops. */
export const listenToWheel = (view, onZoom) => {
  const onWheel = event => {
    event.preventDefault();
    const {left, top} = view.getBoundingClientRect();
    const perDoubling = event.ctrlKey
      ? PINCH_PX_PER_DOUBLING
      : WHEEL_PX_PER_DOUBLING;
    onZoom(
      {x: event.clientX - left, y: event.clientY - top},
      2 ** (-event.deltaY / perDoubling),
    );
  };
  view.addEventListener('wheel', onWheel, {passive: false});
  return () => view.removeEventListener('wheel', onWheel);
};

/** Chromium takes a quick stroke for a fling, and would spend the next tap on stopping it. */
export const preventFlings = (view, isOurs = () => true) => {
  const prevent = event =>
    event.cancelable && isOurs() && event.preventDefault();
  view.addEventListener('touchmove', prevent, {passive: false});
  return () => view.removeEventListener('touchmove', prevent);
};

// Without it, a browser paints the layer afresh for every change of transform.
export const movingLayerStyle = {willChange: 'transform'};
