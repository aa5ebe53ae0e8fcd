// A phone has no wheel and no page to fling, and moves a view without repainting it.
export const listenToWheel = () => () => {};

export const preventFlings = () => () => {};

export const movingLayerStyle = {};
