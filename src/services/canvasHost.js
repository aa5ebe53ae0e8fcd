// A phone has no wheel, and moves a view by its transform without repainting it.
export const listenToWheel = () => () => {};

export const movingLayerStyle = {};
