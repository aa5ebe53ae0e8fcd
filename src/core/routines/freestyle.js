import last from 'lodash/last';
import max from 'lodash/max';
import sortBy from 'lodash/sortBy';
import {LIMITS} from '../../constants/limits';
import {formatClock} from '../typedValues';

const SHORTEST_SECTION_SEC = 10;
const SPARE_SECTION_SEC = 30;

const inPlayingOrder = sections =>
  sortBy(
    sections.map((section, index) => ({...section, index})),
    'startSec',
  );

export const sectionName = (sections, index, t) =>
  sections[index].name.trim() ||
  t('freestyle.sectionNumber', {number: index + 1});

/**
 * {code: 'over-time', overSec} and {code: 'overlap', overSec, first, second},
 * the last two being indexes of music sections. Each section is reported once,
 * against the earlier one that runs furthest into it.
 */
export function freestyleWarnings(routine, totalSec) {
  const {freestyle, targetSec, musicSections} = routine;
  if (!freestyle) {
    return [];
  }
  const warnings =
    targetSec && totalSec > targetSec
      ? [{code: 'over-time', overSec: totalSec - targetSec}]
      : [];
  let playing;
  for (const section of inPlayingOrder(musicSections)) {
    if (playing?.endSec > section.startSec) {
      warnings.push({
        code: 'overlap',
        overSec: Math.min(playing.endSec, section.endSec) - section.startSec,
        first: playing.index,
        second: section.index,
      });
    }
    if (!playing || section.endSec > playing.endSec) {
      playing = section;
    }
  }
  return warnings;
}

export function describeWarning(
  {code, overSec: seconds, first, second},
  routine,
  t,
) {
  const {musicSections, targetSec} = routine;
  return code === 'overlap'
    ? t('freestyle.overlap', {
        seconds,
        first: sectionName(musicSections, first, t),
        second: sectionName(musicSections, second, t),
      })
    : t('freestyle.overTime', {seconds, target: formatClock(targetSec)});
}

/** The sections in as few rows as keep those that overlap apart. */
export function musicLanes(sections) {
  const lanes = [];
  for (const section of inPlayingOrder(sections)) {
    const free = lanes.find(lane => last(lane).endSec <= section.startSec);
    if (free) {
      free.push(section);
    } else {
      lanes.push([section]);
    }
  }
  return lanes;
}

/** The ride as stretches of one gait: [{gait, startSec, endSec}]. */
export function gaitSpans(ride) {
  const spans = [];
  for (const {gait, startSec, seconds} of ride.steps) {
    if (last(spans)?.gait !== gait) {
      spans.push({gait, startSec});
    }
    last(spans).endSec = startSec + seconds;
  }
  return spans;
}

/** Music changes with the gait, so a new section runs from the last one to the next change. */
export function nextSectionTimes(musicSections, ride) {
  const startSec = Math.min(
    max(musicSections.map(({endSec}) => endSec)) ?? 0,
    LIMITS.routineSec - 1,
  );
  const span = gaitSpans(ride).find(
    ({endSec}) => endSec >= startSec + SHORTEST_SECTION_SEC,
  );
  const endSec = span?.endSec ?? startSec + SPARE_SECTION_SEC;
  return {startSec, endSec: Math.min(endSec, LIMITS.routineSec)};
}
