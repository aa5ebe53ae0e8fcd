import {mix} from '../dressage/geometry';
import {roundedOutline} from './paths';

// The rigid parts, in millimetres with the nose up. Each is given as its right half; a third
// entry marks a corner.
const toPoints = (rows, side) =>
  rows.map(([x, y, sharp]) => ({x: x * side, y, sharp}));
const whole = rows =>
  roundedOutline([...toPoints(rows, 1), ...toPoints(rows, -1).reverse()]);
const both = rows =>
  roundedOutline(toPoints(rows, 1)) + roundedOutline(toPoints(rows, -1));

// Where the reins are fastened: on the head, from the poll; in the hands, from the saddle.
export const BIT_MM = {ahead: 430, aside: 78};
export const HAND_MM = {ahead: 395, aside: 62};

// prettier-ignore
const HEAD = {
  skull: whole([[77, 50], [117, -40], [150, -180], [108, -275], [73, -400], [94, -485], [63, -552]]),
  ears: both([[40, 56], [40, -24], [84, -84], [159, -124, true], [171, -30], [119, 62]]),
  earHollows: both([[77, 26], [84, -40], [145, -94, true], [136, -8]]),
  eyes: both([[133, -172], [98, -190], [105, -240], [131, -222]]),
  nostrils: both([[66, -470], [35, -492], [35, -530], [68, -508]]),
  blaze: whole([[0, -135, true], [42, -195], [15, -270], [15, -400], [26, -480], [0, -515, true]]),
  forelock: whole([[26, 50], [51, -30], [28, -100], [0, -165, true]]),
  bridle: 'M-124 -112Q0 -142 124 -112M-78 -372Q0 -394 78 -372',
};

// prettier-ignore
const SEAT = {
  pad: whole([[0, -262], [130, -290], [232, -262], [244, -180], [268, 60], [268, 225], [236, 256], [80, 250]]),
  saddle: whole([[40, -240], [140, -238], [222, -225], [238, -110], [222, 20], [150, 80], [132, 200], [50, 222]]),
  thighs: both([[20, 120], [175, 120], [250, -50], [318, -200], [262, -262], [170, -170], [50, -40]]),
  boots: both([[262, -170], [290, -250], [338, -290], [362, -215], [352, -70], [308, -30], [290, -110]]),
};

// prettier-ignore
const RIDER = {
  jacket: whole([[0, -75], [120, -80], [212, -58], [230, 28], [182, 100], [100, 128], [0, 134]]),
  peak: whole([[92, -70], [80, -160], [30, -182]]),
  helmet: whole([[42, -132], [100, -78], [104, 30], [52, 92]]),
  helmetSheen: whole([[30, -112], [62, -72], [56, -20], [20, -8]]),
};

// prettier-ignore
const ARM = {
  holding: [[140, 20], [222, 30], [226, -100], [188, -195], [92, -372, true], [40, -348, true], [118, -185], [140, -100]],
  dropped: [[150, -40], [222, -66], [290, -5], [335, 65], [376, 150, true], [320, 180, true], [262, 118], [190, 90]],
};
// prettier-ignore
const GLOVE = {
  holding: [[30, -350], [28, -425], [84, -438], [104, -366]],
  dropped: [[306, 174], [346, 258], [424, 222], [382, 134]],
};
const NOD_MM = 70;

/** The left hand keeps the reins while the right one drops by the share `salute`. */
const saluting = ({holding, dropped}, salute) =>
  roundedOutline(toPoints(holding, -1)) +
  roundedOutline(
    holding.map(([x, y, sharp], index) => ({
      x: mix(x, dropped[index][0], salute),
      y: mix(y, dropped[index][1], salute),
      sharp,
    })),
  );

const path = (d, fill, more) => ({type: 'path', d, fill, ...more});
const edge = palette => ({
  stroke: palette.shade,
  strokeOpacity: 0.3,
  strokeWidth: 9,
});

export const headShapes = (coat, palette) => [
  path(HEAD.skull, coat, edge(palette)),
  path(HEAD.skull, palette.sheen, {fillOpacity: 0.14}),
  path(HEAD.blaze, palette.marking, {fillOpacity: 0.92}),
  path(HEAD.eyes + HEAD.nostrils, palette.leather),
  path(HEAD.bridle, 'none', {stroke: palette.leather, strokeWidth: 14}),
  path(HEAD.ears, coat, edge(palette)),
  path(HEAD.earHollows, palette.shade, {fillOpacity: 0.45}),
  path(HEAD.forelock, palette.hair),
];

export const seatShapes = palette => [
  path(SEAT.pad, palette.pad),
  path(SEAT.saddle, palette.saddle),
  path(SEAT.boots, palette.helmet),
  path(SEAT.thighs, palette.breeches),
];

export const riderShapes = (palette, salute) => {
  const nod = salute ? {transform: `translate(0 ${-NOD_MM * salute})`} : {};
  return [
    path(saluting(GLOVE, salute), palette.marking),
    // Against the dark footing a dropped sleeve needs an edge.
    path(
      saluting(ARM, salute),
      palette.jacket,
      salute
        ? {stroke: palette.pad, strokeWidth: 10, strokeOpacity: salute}
        : {},
    ),
    path(RIDER.jacket, palette.jacket),
    path(RIDER.peak, palette.leather, nod),
    path(RIDER.helmet, palette.helmet, nod),
    path(RIDER.helmetSheen, palette.sheen, {fillOpacity: 0.2, ...nod}),
  ];
};

// At the size of a fingernail the tack would only hide the bend.
export const plainHeadShapes = (coat, rim) => [
  path(HEAD.skull, coat, rim),
  path(HEAD.ears, coat),
];

export const plainRiderShapes = palette => [
  path(RIDER.jacket, palette.pad),
  path(RIDER.helmet, palette.leather),
];
