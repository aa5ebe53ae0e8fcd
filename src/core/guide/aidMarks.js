import range from 'lodash/range';
import {fonts} from '../../constants/theme';
import {drawHorse} from '../drawing';
import {pair} from '../drawing/paths';
import {backJoint, beside, horseSkeleton, joint} from '../drawing/skeleton';
import {RAD_PER_DEG} from '../dressage/geometry';
import {otherSide} from '../routines';
import {insideOf, topicOf} from './topics';

/** In the order in which a rider gives them. A mark's number is its place here. */
export const AIDS = [
  'weight',
  'insideLeg',
  'outsideLeg',
  'insideRein',
  'outsideRein',
  'eyes',
];

const GIRTH_FROM_HIPS_MM = 900;
const GAZE_MM = 1780;
const BADGE_MM = 145;
const OUTLINE_MM = 22;
const DIMMED = 0.22;

export const sideOfAid = (aid, subject) =>
  aid.startsWith('outside') ? otherSide(insideOf(subject)) : insideOf(subject);

const through = (...points) =>
  `M${points.map(({x, y}) => pair(x, y)).join('L')}`;

// A mark is `strokes` of [path, width] and the place of its `badge`. `left` is 1 or -1.
function legMark(skeleton, left, {asks, backMm}) {
  const girth = backJoint(skeleton, GIRTH_FROM_HIPS_MM);
  const at = backJoint(skeleton, GIRTH_FROM_HIPS_MM - backMm);
  const out = (aheadMm, outMm) => beside(at, aheadMm, outMm * left);
  const arrow =
    through(out(0, 850), out(0, 520)) +
    through(out(85, 610), out(0, 515), out(-85, 610));
  return {
    strokes: [
      asks ? [arrow, 46] : [through(out(0, 850), out(0, 400)), 12],
      // A leg that is drawn back trails a line from the girth, to show how far.
      [through(beside(girth, 0, 400 * left), out(0, 400)), 14],
      [through(beside(girth, 0, 340 * left), beside(girth, 0, 460 * left)), 14],
      [through(out(75, 400), out(-75, 400)), 84],
    ],
    badge: out(0, 960),
  };
}

function reinMark(skeleton, left, reinPath) {
  const out = outMm => beside(skeleton.neck[1], 60, outMm * left);
  return {
    strokes: [
      [through(out(150), out(700)), 12],
      [reinPath, 20],
    ],
    badge: out(720),
  };
}

function weightMark({saddle}, left) {
  const seatBone = beside(saddle, -105, 115 * left);
  const badge = beside(saddle, -720, 800 * left);
  return {
    strokes: [
      [through(seatBone, badge), 12],
      [through(seatBone, beside(saddle, -106, 115 * left)), 150],
    ],
    badge,
  };
}

function eyesMark({place, saddle}, left, travelDeg) {
  const gaze = joint(0, 0, (travelDeg - place.headingDeg) * RAD_PER_DEG);
  const ahead = (aheadMm, leftMm = 0) => beside(gaze, aheadMm, leftMm);
  const dashes = range(230, GAZE_MM, 150).map(mm =>
    through(ahead(mm), ahead(mm + 50)),
  );
  const tip = through(
    ahead(GAZE_MM - 40, 70),
    ahead(GAZE_MM + 50),
    ahead(GAZE_MM - 40, -70),
  );
  const badge = beside(saddle, -720, 800 * left);
  return {
    strokes: [
      [through(beside(saddle, -40, 70 * left), badge), 12],
      [dashes.join(''), 12],
      [tip, 30],
    ],
    badge,
  };
}

/** Each aid's mark, in the horse's own frame: millimetres from the saddle, nose up. */
export function aidMarks(demonstration) {
  const {key, pose} = demonstration;
  const skeleton = horseSkeleton(pose);
  const inside = insideOf(demonstration) === 'left' ? 1 : -1;
  const [rightRein, leftRein] = drawHorse(pose, 'full').paths.reins.match(
    /M[^M]+/g,
  );
  const rein = left =>
    reinMark(skeleton, left, left > 0 ? leftRein : rightRein);
  const {legs} = topicOf(key);
  return {
    weight: weightMark(skeleton, inside),
    insideLeg: legMark(skeleton, inside, legs.insideLeg),
    outsideLeg: legMark(skeleton, -inside, legs.outsideLeg),
    insideRein: rein(inside),
    outsideRein: rein(-inside),
    eyes: eyesMark(skeleton, -inside, pose.travelDeg),
  };
}

/** The marks as shapes. If an aid is `chosen`, the others fade. */
export function aidShapes(demonstration, palette, chosen) {
  const marks = aidMarks(demonstration);
  // Undoes the horse's own turn, so that the numbers stand upright.
  const uprightDeg = horseSkeleton(demonstration.pose).place.headingDeg - 90;
  const painted =
    (stroke, extraMm) =>
    ([d, widthMm]) => ({
      type: 'path',
      d,
      fill: 'none',
      stroke,
      strokeWidth: widthMm + extraMm,
      strokeLinecap: 'round',
      strokeLinejoin: 'round',
    });
  return AIDS.map((aid, index) => {
    const {strokes, badge} = marks[aid];
    return {
      type: 'group',
      testID: `aid-${aid}`,
      opacity: !chosen || chosen === aid ? 1 : DIMMED,
      shapes: [
        ...strokes.map(painted(palette.ground, OUTLINE_MM)),
        ...strokes.map(painted(palette.marking, 0)),
        {
          type: 'group',
          transform: `translate(${pair(badge.x, badge.y)}) rotate(${Math.round(uprightDeg)})`,
          shapes: [
            {
              type: 'circle',
              r: BADGE_MM,
              fill: palette.marking,
              stroke: palette.ground,
              strokeWidth: OUTLINE_MM,
            },
            {
              type: 'text',
              text: String(index + 1),
              y: 60,
              fill: palette.ground,
              fontFamily: fonts.bold,
              fontSize: 168,
              textAnchor: 'middle',
            },
          ],
        },
      ],
    };
  });
}
