// Turns a run's gaits into rows of footfalls (see play/hooves.js). Each gait
// takes whole strides, so a transition or a change falls exactly on its letter.
import maxBy from 'lodash/maxBy';

import {HOOVES, RHYTHMS} from '../horse';
import {itemAt} from '../play/lookup';
import {secAtM} from './pace';

const OTHER_SIDE = {LF: 'RF', RF: 'LF', LH: 'RH', RH: 'LH'};
// In strides: the legs close up as the horse stops, and lift before they land.
const CLOSING_STRIDES = 0.3;
const OPENING_STRIDES = 0.45;
// Strides outside the run, so that it starts and ends in mid-stride.
const SPARE_STRIDES = 2;
const STANDING_REACH_M = 0.9;
// Exact halves are common, and must round alike on either rein.
const NUDGE = 1e-4;

const isSameGait = (a, b) =>
  a.rhythm === b.rhythm && a.lead === b.lead && !a.strides && !b.strides;

/** Like gaits run together, and the horse stands round a rein-back. */
function mergeGaits(gaits, endSec) {
  const spans = [];
  const add = gait => {
    if (!spans.length || !isSameGait(spans[spans.length - 1], gait)) {
      spans.push({...gait});
    }
  };
  gaits.forEach((gait, index) => {
    const standing = startSec => ({startSec, rhythm: null, lead: 0});
    if (gait.rhythm === 'rein-back') {
      const nextSec = gaits[index + 1]?.startSec ?? endSec;
      [standing(gait.startSec), gait, standing(nextSec)].forEach(add);
    } else {
      add(gait);
    }
  });
  spans.forEach((span, index) => {
    span.endSec = spans[index + 1]?.startSec ?? endSec;
  });
  return spans;
}

/** When the span's first hoof lands, how far apart its strides are, how many. */
function beatOf(span, before, after) {
  const {strideSec} = RHYTHMS[span.rhythm];
  const seconds = span.endSec - span.startSec;
  if (span.rhythm === 'rein-back') {
    const stepSec = seconds / span.strides / 2;
    return {
      firstSec: span.startSec + 0.9 * stepSec,
      strideSec: 2 * stepSec,
      strides: span.strides,
    };
  }
  const unitSec = Math.min(strideSec, seconds);
  const opensSec = before?.rhythm === null ? OPENING_STRIDES * unitSec : 0;
  const closesSec = after?.rhythm === null ? CLOSING_STRIDES * unitSec : 0;
  const beatingSec = seconds - opensSec + closesSec;
  const strides =
    span.strides ?? Math.max(1, Math.round(beatingSec / strideSec + NUDGE));
  return {
    firstSec: span.startSec + opensSec,
    strideSec: beatingSec / strides,
    strides,
  };
}

function landingsOf({rhythm, beat}, side, shift) {
  const {lands} = RHYTHMS[rhythm];
  return HOOVES.map(hoof => {
    const share = (lands[side > 0 ? hoof : OTHER_SIDE[hoof]] + shift) % 1;
    const count = Math.ceil(beat.strides - share - 1e-9);
    const firstSec = beat.firstSec + share * beat.strideSec;
    return {firstSec, count, lastSec: firstSec + (count - 1) * beat.strideSec};
  });
}

/** Walk and trot may begin on any beat: take the one that hurries no leg. */
function chooseLandings(span, before, after, side) {
  if (span.lead) {
    return landingsOf(span, span.lead, 0);
  }
  const following = after?.lead && landingsOf(after, after.lead, 0);
  const shortestSec = landings =>
    Math.min(
      ...landings.flatMap(({firstSec, lastSec}, hoof) => [
        before?.landings ? firstSec - before.landings[hoof].lastSec : 9,
        following ? following[hoof].firstSec - lastSec : 9,
      ]),
    );
  const shifts = span.rhythm === 'walk' ? [0, 0.25, 0.5, 0.75] : [0, 0.5];
  return maxBy(
    shifts.map(shift => landingsOf(span, side, shift)),
    landings => Math.round(1000 * shortestSec(landings) + NUDGE),
  );
}

const swingSecOf = ({rhythm, beat}) =>
  (1 - RHYTHMS[rhythm].duty) * beat.strideSec;

/** However hard the horse brakes or sets off, a standing hoof is within reach. */
function reachOf({startSec, endSec}, phases) {
  const [before, after] = [startSec - 1e-6, endSec + 1e-6].map(sec =>
    itemAt(phases, sec),
  );
  return {
    fromSec: before.toStop
      ? secAtM(before.pace, Math.max(0, before.lengthM - STANDING_REACH_M))
      : -Infinity,
    toSec: after.fromStop
      ? secAtM(after.pace, Math.min(after.lengthM, STANDING_REACH_M))
      : Infinity,
  };
}

function rowsOf(spans, phases, hoof) {
  const rows = [];
  const row = (startSec, strideSec, count, stanceSec, standSec = null) =>
    count > 0 && rows.push({startSec, strideSec, count, stanceSec, standSec});
  const stand = (dueSec, standing, next) => {
    const {fromSec, toSec} = reachOf(standing, phases);
    const landedSec = Math.max(dueSec, fromSec);
    const gapSec = next ? next.landings[hoof].firstSec - landedSec : 0;
    const stanceSec = next
      ? Math.min(
          Math.max(gapSec - swingSecOf(next), gapSec / 4),
          toSec - landedSec,
        )
      : 0;
    row(landedSec, 1, 1, stanceSec, (standing.startSec + standing.endSec) / 2);
  };
  if (!spans[0].rhythm) {
    stand(spans[0].startSec - 1, spans[0], spans[1]);
  }
  spans.forEach((span, index) => {
    if (!span.rhythm) {
      return;
    }
    const next = spans[index + 1];
    const {duty} = RHYTHMS[span.rhythm];
    const {strideSec} = span.beat;
    const {firstSec, lastSec, count} = span.landings[hoof];
    const early = index ? 0 : SPARE_STRIDES;
    const late = next ? -1 : SPARE_STRIDES;
    row(
      firstSec - early * strideSec,
      strideSec,
      early + count + late,
      duty * strideSec,
    );
    if (next?.rhythm) {
      const gapSec = next.landings[hoof].firstSec - lastSec;
      // Into canter the last leg leaves on time, which keeps the suspension.
      const stanceSec = next.lead
        ? duty * Math.min(gapSec, strideSec)
        : (gapSec * (duty + RHYTHMS[next.rhythm].duty)) / 2;
      row(lastSec, 1, 1, stanceSec);
    } else if (next) {
      stand(lastSec, next, spans[index + 2]);
    }
  });
  return rows;
}

/** `side` picks the leg that walk and trot begin with, where nothing else does. */
export function planLegs(gaits, phases, endSec, side) {
  const spans = mergeGaits(gaits, endSec);
  const eachMoving = work =>
    spans.forEach(
      (span, index) =>
        span.rhythm && work(span, spans[index - 1], spans[index + 1]),
    );
  eachMoving((span, before, after) => {
    span.beat = beatOf(span, before, after);
  });
  eachMoving((span, before, after) => {
    span.landings = chooseLandings(span, before, after, side);
  });
  let stridesBefore = 0;
  return {
    hooves: Object.fromEntries(
      HOOVES.map((hoof, index) => [hoof, rowsOf(spans, phases, index)]),
    ),
    gaits: spans
      .filter((span, index) => span.endSec > span.startSec || !index)
      .map(span => {
        const strides = span.beat?.strides ?? 0;
        stridesBefore += strides;
        return {
          startSec: span.startSec,
          endSec: span.endSec,
          gait: RHYTHMS[span.rhythm]?.gait ?? 'halt',
          lead: span.lead,
          strides,
          stridesBefore: stridesBefore - strides,
        };
      }),
  };
}
