import round from 'lodash/round';

const NUMBER = /^([-+]?(?:\d+[.,]?\d*|[.,]\d+))\s*([a-zà-ÿ%°.]*)$/;
const CLOCK = /^(?:(\d+):)?(\d+)[:.,']([0-5]\d)\s*(?:min|m)?\.?$/;
const SECONDS_PER_UNIT = {'': 1, s: 1, sec: 1, sek: 1, seg: 1, m: 60, min: 60};
const METRES_PER_UNIT = {mm: 0.001, cm: 0.01, m: 1, ft: 0.3048};

const tidy = text =>
  text.trim().toLowerCase().replace('−', '-').replace('’', "'");

const splitUnit = text => {
  const match = NUMBER.exec(tidy(text));
  return (
    match && {
      amount: Number(match[1].replace(',', '.')),
      unit: match[2].replace(/\./g, ''),
    }
  );
};

/**
 * Reads "1,5", " 1.5 " and "1.5 m" alike, or gives null. A length in another unit
 * than the field's is converted, so "1,10 m" as a height is 110 cm.
 */
export const parseNumber = (text, fieldUnit) => {
  const typed = splitUnit(text);
  if (!typed) {
    return null;
  }
  const factor = METRES_PER_UNIT[typed.unit] / METRES_PER_UNIT[fieldUnit] || 1;
  return Number((typed.amount * factor).toFixed(6));
};

/** Reads "4:30", "4.30" (a number pad has no colon) and "270" as seconds, or gives null. */
export const parseSeconds = text => {
  const clock = CLOCK.exec(tidy(text));
  if (clock) {
    const [hours, minutes, seconds] = clock
      .slice(1)
      .map(part => Number(part ?? 0));
    return hours * 3600 + minutes * 60 + seconds;
  }
  const typed = splitUnit(text);
  // 4.1 × 60 is a hair under 246.
  const seconds =
    typed && round(typed.amount * SECONDS_PER_UNIT[typed.unit], 6);
  return Number.isInteger(seconds) ? seconds : null;
};

/** "4:03", or "1:04:03" from an hour on. */
export const formatClock = totalSec => {
  const wholeSec = Math.floor(totalSec);
  const twoDigits = number => String(number).padStart(2, '0');
  const [hours, minutes] = [
    Math.floor(wholeSec / 3600),
    Math.floor(wholeSec / 60) % 60,
  ];
  const head = hours ? `${hours}:${twoDigits(minutes)}` : minutes;
  return `${head}:${twoDigits(wholeSec % 60)}`;
};
