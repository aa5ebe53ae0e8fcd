import {MOVING_GAITS} from '../../constants/enumerations';
import {movementOf} from '../dressage';
import {otherSide} from '../routines';

// A fault is a posture: degrees to the line of travel, positive towards the inside.
const posture = (shouldersDeg, hipsDeg, flexionDeg) => ({
  shouldersDeg,
  hipsDeg,
  flexionDeg,
});

// A leg either asks or supports, `backMm` behind the girth.
const INSIDE_LEG_ASKS = {
  insideLeg: {asks: true, backMm: 0},
  outsideLeg: {asks: false, backMm: 280},
};
const OUTSIDE_LEG_ASKS = {
  insideLeg: {asks: false, backMm: 0},
  outsideLeg: {asks: true, backMm: 340},
};
const BENT_INTO_TRAVEL = {
  bend: 'towards',
  crossing: 'outsidePair',
  leg: 'outsideBack',
};

// The line for each side. All run towards C, so every horse goes up the screen.
const WALL = {left: ['F', 'M'], right: ['K', 'H']};
const SLANT = {left: ['D', 'V-E'], right: ['D', 'P-B']};

const TOPICS = {
  'shoulder-in': {
    lines: WALL,
    facts: {
      line: 'hinds',
      bend: 'away',
      crossing: 'insideFore',
      leg: 'insideAtGirth',
    },
    legs: INSIDE_LEG_ASKS,
    faults: {
      neckOnly: posture(3, 0, 66),
      noBend: posture(31, 30, 8),
      tooMuchAngle: posture(50, 34, 4),
    },
  },
  travers: {
    lines: WALL,
    facts: {line: 'fores', ...BENT_INTO_TRAVEL},
    legs: OUTSIDE_LEG_ASKS,
    faults: {
      tooMuchAngle: posture(-34, -52, 6),
      neckOnly: posture(-3, -9, 50),
      wrongBend: posture(-30, -21, -12),
    },
  },
  renvers: {
    lines: {left: WALL.right, right: WALL.left},
    facts: {line: 'hinds', ...BENT_INTO_TRAVEL},
    legs: OUTSIDE_LEG_ASKS,
    faults: {
      wrongBend: posture(-33, -14, -10),
      tooLittleAngle: posture(0, -12, 8),
      tooMuchAngle: posture(-34, -52, 6),
    },
  },
  'half-pass': {
    lines: SLANT,
    facts: {line: 'slant', ...BENT_INTO_TRAVEL},
    legs: OUTSIDE_LEG_ASKS,
    faults: {
      quartersLeading: posture(-32, -52, 6),
      quartersTrailing: posture(0, -9, 6),
      wrongBend: posture(-29, -20, -14),
    },
  },
  'shoulder-fore': {
    lines: WALL,
    facts: {
      line: 'hinds',
      bend: 'slight',
      crossing: 'none',
      leg: 'insideAtGirth',
    },
    legs: INSIDE_LEG_ASKS,
    faults: {neckOnly: posture(1, 0, 45), quartersIn: posture(-4, -20, 4)},
  },
  'leg-yield': {
    lines: SLANT,
    facts: {
      line: 'slant',
      bend: 'none',
      crossing: 'insidePair',
      leg: 'insideBack',
    },
    legs: {...INSIDE_LEG_ASKS, insideLeg: {asks: true, backMm: 130}},
    faults: {
      throughShoulder: posture(12, 8, 50),
      quartersLeading: posture(44, 44, 10),
    },
  },
};

export const TOPIC_KEYS = Object.keys(TOPICS);

export const topicOf = key => TOPICS[key];

/** The topic that explains a movement. A zig-zag is a run of half-passes. */
export const topicKeyFor = movementKey => {
  const key = movementKey === 'zig-zag' ? 'half-pass' : movementKey;
  return TOPIC_KEYS.includes(key) ? key : TOPIC_KEYS[0];
};

/** A leg-yield is named for the way it travels, and flexed the other way. */
export const insideOf = ({key, side}) =>
  key === 'leg-yield' ? otherSide(side) : side;

/** The gaits in which all these movements are ridden, and the one of them to show. */
export function gaitsFor(keys, wanted) {
  const gaits = MOVING_GAITS.filter(gait =>
    keys.every(key => movementOf(key).paces[gait]),
  );
  return {gaits, gait: gaits.includes(wanted) ? wanted : 'trot'};
}

// `mirrored` pairs differ least, and so teach most, when their sides are opposite.
const CONFUSIONS = [
  {keys: ['shoulder-in', 'travers']},
  {keys: ['shoulder-in', 'renvers'], mirrored: true},
  {keys: ['travers', 'renvers']},
  {keys: ['travers', 'half-pass']},
  {keys: ['half-pass', 'leg-yield']},
  {keys: ['shoulder-in', 'leg-yield'], mirrored: true},
  {keys: ['shoulder-in', 'shoulder-fore']},
];

/** The pairs that riders mix up, each as two `{key, side}`, the first to `side`. */
export const confusedPairs = side =>
  CONFUSIONS.map(({keys: [first, second], mirrored}) => ({
    id: `${first}_${second}`,
    pair: [
      {key: first, side},
      {key: second, side: mirrored ? otherSide(side) : side},
    ],
  }));

/** The id of the confusion between two movements, in either order; else undefined. */
export const confusionOf = ([first, second]) =>
  CONFUSIONS.find(
    ({keys}) =>
      first.key !== second.key &&
      keys.includes(first.key) &&
      keys.includes(second.key),
  )?.keys.join('_');

/** A movement beside the one it is most often taken for. */
export function pairFor(subject) {
  const {keys, mirrored} = CONFUSIONS.find(each =>
    each.keys.includes(subject.key),
  );
  const key = keys.find(each => each !== subject.key);
  return [
    subject,
    {key, side: mirrored ? otherSide(subject.side) : subject.side},
  ];
}
