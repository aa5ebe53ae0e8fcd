import {ease, limit, mix} from '../geometry';
import {alongPiece} from '../pieces';

/** The last index whose `field`, startM or startSec, is at most `value`, or else 0. */
export function indexAt(sorted, field, value) {
  'worklet';
  let low = 0;
  let high = sorted.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    // Twice as fast as reading the field by name.
    const item = sorted[middle];
    if ((field === 'startM' ? item.startM : item.startSec) <= value) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}

export function itemAt(sorted, sec) {
  'worklet';
  return sorted[indexAt(sorted, 'startSec', sec)];
}

/** Eases between keys of {startSec, values}; holds before and after them. */
export function valuesAt(keys, sec) {
  'worklet';
  const index = indexAt(keys, 'startSec', sec);
  const from = keys[index];
  const to = keys[index + 1];
  if (!to || sec <= from.startSec || from.values === to.values) {
    return from.values;
  }
  const share = ease((sec - from.startSec) / (to.startSec - from.startSec));
  const values = [];
  for (let at = 0; at < from.values.length; at += 1) {
    values.push(mix(from.values[at], to.values[at], share));
  }
  return values;
}

/** Distance and speed from pace keys, between which speed changes evenly. */
export function progressAt(pace, sec) {
  'worklet';
  const key = itemAt(pace, sec);
  const sinceSec = sec - key.startSec;
  const gainMps = key.gainMps2 * Math.max(0, sinceSec);
  return {
    atM: key.startM + (key.speedMps + gainMps / 2) * sinceSec,
    speedMps: key.speedMps + gainMps,
  };
}

/** The point of a ridden line; past its ends, the line goes straight on. */
export function pointAt(line, atM) {
  'worklet';
  const piece = line[indexAt(line, 'startM', atM)];
  const withinM = limit(atM - piece.startM, 0, piece.lengthM);
  const point = alongPiece(piece, withinM);
  const beyondM = atM - piece.startM - withinM;
  return beyondM ? alongPiece({...point, turnDegPerM: 0}, beyondM) : point;
}

/** Where the body points at that place, before any lateral position. */
export function axisDegAt(line, atM) {
  'worklet';
  const piece = line[indexAt(line, 'startM', atM)];
  const withinM = limit(atM - piece.startM, 0, piece.lengthM);
  return (
    piece.headingDeg +
    piece.yawDeg +
    (piece.turnDegPerM + piece.yawDegPerM) * withinM
  );
}
