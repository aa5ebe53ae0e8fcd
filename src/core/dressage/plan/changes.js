// Splits a pass where its legs change: changes of lead, and the walk or trot
// steps that some of them go through.
import times from 'lodash/times';

import {limit} from '../geometry';
import {RHYTHMS} from '../horse';
import {fieldOf} from '../movements';
import {secAtM} from './pace';

// `speed` is against the step's mean, and `share` the most of its time.
const INTERLUDES = {
  simple: {rhythm: 'walk', seconds: 2.2, speed: 0.45, share: 0.38},
  trot: {rhythm: 'trot', seconds: 2.3, speed: 0.72, share: 0.5},
};

const MIN_INTERLUDE_SHARE = 0.15;
const MAX_CANTER_MPS = 6;

const rhythmOf = ({movement, gait}) =>
  movement.key === 'passage' ? 'passage' : gait;

const changesOf = ({marks, route: {leads}}) =>
  marks
    .map((mark, index) => ({atM: mark.atM, index, lead: leads[index]}))
    .filter(({index, lead}) => index > 0 && lead !== leads[index - 1]);

/** Stretches of even pace: {startSec, endSec, fromM, toM, rhythm, lead}. */
export function paceSpansOf(pass) {
  const {route, marks, moveFromSec, moveToSec} = pass;
  const [fromM, toM] = [marks[0].atM, marks[marks.length - 1].atM];
  const whole = {
    startSec: moveFromSec,
    endSec: moveToSec,
    fromM,
    toM,
    rhythm: rhythmOf(route.setting),
    lead: route.leads[0],
  };
  const interlude = INTERLUDES[route.change];
  const changes = interlude ? changesOf(pass) : [];
  if (!changes.length) {
    return [whole];
  }
  const seconds = moveToSec - moveFromSec;
  const meanMps = (toM - fromM) / seconds;
  const slowMps = interlude.speed * meanMps;
  // The canter has to make up the time, and it can only go so fast.
  const spareShare =
    Math.max(0, MAX_CANTER_MPS - meanMps) /
    Math.max(1, MAX_CANTER_MPS - slowMps);
  const share = limit(spareShare, MIN_INTERLUDE_SHARE, interlude.share);
  const wantedM =
    slowMps * Math.min(interlude.seconds, (share * seconds) / changes.length);
  const spans = [{...whole}];
  for (const {atM, index, lead} of changes) {
    const next = marks[index + 1];
    const roomM = Math.min(
      atM - marks[index - 1].atM,
      next ? next.atM - atM : Infinity,
    );
    const slowM = Math.min(wantedM, roomM * 0.9);
    const endM = next ? atM + slowM / 2 : atM;
    spans[spans.length - 1].toM = endM - slowM;
    spans.push({
      fromM: endM - slowM,
      toM: endM,
      rhythm: interlude.rhythm,
      lead: 0,
    });
    if (next) {
      spans.push({...whole, fromM: endM, lead});
    }
  }
  const slowM = spans.reduce(
    (sum, span) => (span.lead ? sum : sum + span.toM - span.fromM),
    0,
  );
  const canterMps = (toM - fromM - slowM) / (seconds - slowM / slowMps);
  let sec = moveFromSec;
  for (const span of spans) {
    span.startSec = sec;
    sec += (span.toM - span.fromM) / (span.lead ? canterMps : slowMps);
    span.endSec = sec;
  }
  spans[spans.length - 1].endSec = moveToSec;
  return spans;
}

/** Tempi changes are counted in strides, about the middle of their line. */
function tempiChanges({route, marks, startSec, endSec}, pace) {
  const {step} = route.setting;
  const [total, strides] = ['count', 'everyStrides'].map(name =>
    fieldOf(step, name),
  );
  const strideSec = Math.min(
    RHYTHMS.canter.strideSec,
    (endSec - startSec) / ((total - 1) * strides + 2),
  );
  const everySec = strides * strideSec;
  const firstSec = limit(
    secAtM(pace, marks[1].atM) - ((total - 1) * everySec) / 2,
    startSec + strideSec,
    endSec - strideSec - (total - 1) * everySec,
  );
  return {
    count: {
      kind: 'change',
      startSec: firstSec,
      endSec,
      index: 1,
      total,
      everySec,
    },
    changes: times(total, index => ({
      startSec: firstSec + index * everySec,
      lead: index % 2 ? route.leads[0] : -route.leads[0],
      strides: index < total - 1 ? strides : undefined,
    })),
  };
}

/** The pass's `gaits`, as {startSec, rhythm, lead}, and any `count` of changes. */
export function gaitsOf(pass, paceSpans, pace) {
  const gaits = paceSpans.map(({startSec, rhythm, lead}) => ({
    startSec,
    rhythm,
    lead,
  }));
  const inCanter = change => ({rhythm: 'canter', ...change});
  if (pass.route.change === 'tempi') {
    const {changes, count} = tempiChanges(pass, pace);
    return {gaits: [...gaits, ...changes.map(inCanter)], count};
  }
  const flying = pass.route.change === 'flying' ? changesOf(pass) : [];
  for (const {atM, index, lead} of flying) {
    // One at the very end is the next step's first stride.
    if (index < pass.marks.length - 1) {
      gaits.push(inCanter({startSec: secAtM(pace, atM), lead}));
    }
  }
  return {gaits, count: null};
}
