// Watches a ride frame by frame, as a judge would.
import meanBy from 'lodash/meanBy';

import {poseAt} from '..';

export const FRAME_SEC = 1 / 30;
export const HOOVES = ['LF', 'RF', 'LH', 'RH'];

export const apartM = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);
export const towardsDeg = (a, b) =>
  (Math.atan2(b.y - a.y, b.x - a.x) * 180) / Math.PI;
export const shortestDeg = deg => deg - 360 * Math.round(deg / 360);
export const facingDeg = pose => towardsDeg(pose.hips, pose.shoulders);

/** Where a point lies, seen from another that looks along a heading. */
export function seenFrom(origin, headingDeg, point) {
  const angle = ((towardsDeg(origin, point) - headingDeg) * Math.PI) / 180;
  const awayM = apartM(origin, point);
  return {aheadM: awayM * Math.cos(angle), leftM: awayM * Math.sin(angle)};
}

export function film(ride, fromSec, toSec, frameSec = FRAME_SEC) {
  const frames = Math.round((toSec - fromSec) / frameSec);
  return Array.from({length: frames + 1}, (_, frame) => {
    const sec = fromSec + frame * frameSec;
    return {sec, ...poseAt(ride, sec)};
  });
}

/** Films a step between two shares of its time. */
export function filmStep(ride, index, fromShare = 0, toShare = 1, frameSec) {
  const {startSec, seconds} = ride.steps[index];
  const [fromSec, toSec] = [fromShare, toShare].map(
    share => startSec + share * seconds,
  );
  return film(ride, fromSec, toSec, frameSec);
}

export const sweptDeg = frames =>
  frames
    .slice(1)
    .reduce(
      (sum, pose, at) =>
        sum + shortestDeg(facingDeg(pose) - facingDeg(frames[at])),
      0,
    );

/** Each landing in the frames, in order: [{hoof, sec}]. */
export const landingsIn = frames =>
  frames
    .slice(1)
    .flatMap((pose, at) =>
      HOOVES.filter(
        hoof => pose.hooves[hoof].down && !frames[at].hooves[hoof].down,
      ).map(hoof => ({hoof, sec: pose.sec})),
    );

/** What a judge on the line sees of a straight step, positive to the left. */
export function viewAlongLine(frames) {
  const lineDeg = towardsDeg(frames[0], frames[frames.length - 1]);
  const angleDeg = headingOf =>
    meanBy(frames, pose => shortestDeg(headingOf(pose) - lineDeg));
  const trackM = hoof =>
    meanBy(
      frames.filter(pose => pose.hooves[hoof].down),
      pose => seenFrom(frames[0], lineDeg, pose.hooves[hoof]).leftM,
    );
  // The hoof that is in front while the pair is crossed, or null.
  const crossing = (pair, end) => {
    const seen = frames
      .map(({hooves, [end]: {headingDeg}}) =>
        seenFrom(hooves[`R${pair}`], headingDeg, hooves[`L${pair}`]),
      )
      .find(({leftM}) => leftM < 0);
    return seen ? `${seen.aheadM > 0 ? 'L' : 'R'}${pair}` : null;
  };
  return {
    lineDeg,
    shouldersDeg: angleDeg(pose => pose.shoulders.headingDeg),
    hipsDeg: angleDeg(pose => pose.hips.headingDeg),
    bodyDeg: angleDeg(facingDeg),
    tracksM: Object.fromEntries(HOOVES.map(hoof => [hoof, trackM(hoof)])),
    crossing: [crossing('F', 'shoulders'), crossing('H', 'hips')],
  };
}
