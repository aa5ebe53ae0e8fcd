// The canvas is a world of a fixed scale, whose origin is the window's middle. One
// transform moves that world with the live camera. Each picture in it is drawn for
// a resting camera and set down with the opposite transform, so the two cancel
// exactly at rest, and a new picture arrives in place with no flicker.
export const WORLD_PX_PER_M = 10;

export const setDownAt = ({x, y, pxPerM}) => ({
  transform: [
    {translateX: x * WORLD_PX_PER_M},
    {translateY: -y * WORLD_PX_PER_M},
    {scale: WORLD_PX_PER_M / pxPerM},
  ],
});

export const centredBox = (widthPx, heightPx) => ({
  position: 'absolute',
  left: '50%',
  top: '50%',
  width: widthPx,
  height: heightPx,
  marginLeft: -widthPx / 2,
  marginTop: -heightPx / 2,
});
