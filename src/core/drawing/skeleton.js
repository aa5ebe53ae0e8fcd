import {RAD_PER_DEG, limit, wrapDeg} from '../dressage/geometry';
import {
  HOOVES,
  HOOVES_APART_M,
  SADDLE_TO_HIPS_M,
  SADDLE_TO_SHOULDERS_M,
} from '../dressage/horse';

// The horse is drawn in its own frame: millimetres, the saddle at the origin, the nose up.
// A joint is {x, y, turn, sin, cos}, `turn` being radians to the horse's left.

export const MM_PER_M = 1000;

export const LEG_ROOT_MM = (HOOVES_APART_M / 2) * MM_PER_M;

const SADDLE_MM = SADDLE_TO_HIPS_M * MM_PER_M;
const BACK_MM = SADDLE_MM + SADDLE_TO_SHOULDERS_M * MM_PER_M;
// Custom seconds can ask for a stride that no leg could take.
const REACH_MM = {ahead: 1650, behind: 1950, aside: 1050};
const NECK_ROOT_MM = 1300;
const NECK_JOINTS = 4;
const NECK_MM = {collected: 520, working: 610, stretched: 830};
// The neck carries on the body's curve more gently: overbending it is a fault.
const NECK_SHARE_OF_BEND = 0.12;
const POLL_SHARE_OF_FLEXION = 0.35;

export function joint(x, y, turn) {
  'worklet';
  return {x, y, turn, sin: Math.sin(turn), cos: Math.cos(turn)};
}

/** The point `aheadMm` in front of a joint and `leftMm` to its left. */
export function beside(from, aheadMm, leftMm, sharp) {
  'worklet';
  return {
    x: from.x - aheadMm * from.sin - leftMm * from.cos,
    y: from.y - aheadMm * from.cos + leftMm * from.sin,
    sharp,
  };
}

/** The next joint along an arc that turns by `turn` over `lengthMm`. */
export function advance(from, lengthMm, turn) {
  'worklet';
  const chord = from.turn + turn / 2;
  return joint(
    from.x - lengthMm * Math.sin(chord),
    from.y - lengthMm * Math.cos(chord),
    from.turn + turn,
  );
}

/** Where the drawing's origin lies in the arena, and which way its nose points. */
export function horsePlace(pose) {
  'worklet';
  const {hips, shoulders} = pose;
  const bendDeg = wrapDeg(shoulders.headingDeg - hips.headingDeg);
  const dx = shoulders.x - hips.x;
  const dy = shoulders.y - hips.y;
  const share = SADDLE_MM / BACK_MM;
  const bulge = (bendDeg * RAD_PER_DEG * share * (1 - share)) / 2;
  return {
    x: hips.x + dx * share + dy * bulge,
    y: hips.y + dy * share - dx * bulge,
    headingDeg: Math.atan2(dy, dx) / RAD_PER_DEG + bendDeg * (share - 0.5),
    bendDeg,
  };
}

/** The joint `fromHipsMm` along the back. */
export function backJoint(skeleton, fromHipsMm) {
  'worklet';
  const lengthMm = fromHipsMm - SADDLE_MM;
  return advance(skeleton.saddle, lengthMm, lengthMm * skeleton.turnPerMm);
}

function hoofJoints(pose, place) {
  'worklet';
  const cos = Math.cos(place.headingDeg * RAD_PER_DEG) * MM_PER_M;
  const sin = Math.sin(place.headingDeg * RAD_PER_DEG) * MM_PER_M;
  const hooves = {};
  for (let index = 0; index < HOOVES.length; index++) {
    const hoof = pose.hooves[HOOVES[index]];
    const dx = hoof.x - place.x;
    const dy = hoof.y - place.y;
    const local = joint(
      limit(dx * sin - dy * cos, -REACH_MM.aside, REACH_MM.aside),
      limit(-dx * cos - dy * sin, -REACH_MM.ahead, REACH_MM.behind),
      (hoof.headingDeg - place.headingDeg) * RAD_PER_DEG,
    );
    local.lift = hoof.lift;
    local.down = hoof.down;
    hooves[HOOVES[index]] = local;
  }
  return hooves;
}

function neckJoints(skeleton, pose, bendDeg) {
  'worklet';
  const {stretch, flexionDeg} = pose.neck;
  const {LF, RF} = skeleton.hooves;
  const reachMm =
    stretch > 0
      ? NECK_MM.stretched - NECK_MM.working
      : NECK_MM.working - NECK_MM.collected;
  // Read from the forelegs, so the nod is in time in every gait and stops with them.
  const nodMm = (LF.lift + RF.lift) * (26 + 14 * stretch);
  const lengthMm = NECK_MM.working + stretch * reachMm - nodMm;
  const turnDeg =
    bendDeg * NECK_SHARE_OF_BEND + flexionDeg * (1 - POLL_SHARE_OF_FLEXION);
  const joints = [backJoint(skeleton, NECK_ROOT_MM)];
  for (let index = 0; index < NECK_JOINTS; index++) {
    joints.push(
      advance(
        joints[index],
        lengthMm / NECK_JOINTS,
        (turnDeg * RAD_PER_DEG) / NECK_JOINTS,
      ),
    );
  }
  return joints;
}

export function horseSkeleton(pose) {
  'worklet';
  const place = horsePlace(pose);
  const skeleton = {
    place,
    saddle: joint(0, 0, 0),
    turnPerMm: (place.bendDeg * RAD_PER_DEG) / BACK_MM,
    hooves: hoofJoints(pose, place),
    stretch: pose.neck.stretch,
    speedMps: Math.abs(pose.speedMps),
    sidewaysMps:
      pose.speedMps *
      Math.sin((pose.travelDeg - pose.hips.headingDeg) * RAD_PER_DEG),
  };
  skeleton.hips = backJoint(skeleton, 0);
  skeleton.shoulders = backJoint(skeleton, BACK_MM);
  skeleton.neck = neckJoints(skeleton, pose, place.bendDeg);
  skeleton.poll = advance(
    skeleton.neck[NECK_JOINTS],
    0,
    pose.neck.flexionDeg * POLL_SHARE_OF_FLEXION * RAD_PER_DEG,
  );
  return skeleton;
}
