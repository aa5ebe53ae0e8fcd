// A strand is a stretch of line with no kink in it, whatever steps it belongs
// to. Turns are rounded between strands, so a corner can span several steps.
import sumBy from 'lodash/sumBy';

import {turnSizeDeg} from '../geometry';
import {alongPiece, endOfPiece} from '../pieces';

// The share at either end of lateral work, or of a figure, that a turn may take.
const LATERAL_END_SHARE = 0.3;
const FIGURE_END_SHARE = 0.2;

const runsOn = (before, after) =>
  Math.abs(before.yawDeg - after.yawDeg) < 1e-6 &&
  turnSizeDeg(after.headingDeg, endOfPiece(before).headingDeg) < 1e-6;

function endShareOf({pieces, posture}) {
  if (pieces.some(piece => piece.turnDegPerM)) {
    return FIGURE_END_SHARE;
  }
  return posture ? LATERAL_END_SHARE : null;
}

/**
 * The `strands`, each with the range that no turn may take, and the `ends` of
 * the sections, as a strand's index and a distance along it.
 */
export function gatherStrands(sections) {
  const strands = [];
  let strand = null;
  const ends = sections.map(({section, cornerRadiusM}) => {
    const share = endShareOf(section);
    const freeM = share * sumBy(section.pieces, 'lengthM');
    for (const piece of section.pieces) {
      if (!strand || !runsOn(strand.last, piece)) {
        strand = {
          pieces: [],
          lengthM: 0,
          keepFromM: Infinity,
          keepToM: 0,
          startRadiusM: cornerRadiusM,
        };
        strands.push(strand);
      }
      if (share) {
        strand.keepFromM = Math.min(strand.keepFromM, strand.lengthM + freeM);
        strand.keepToM = strand.lengthM + piece.lengthM - freeM;
      }
      strand.pieces.push(piece);
      strand.last = piece;
      strand.lengthM += piece.lengthM;
      strand.endRadiusM = cornerRadiusM;
    }
    return {
      index: strands.length - 1,
      atM: strand.lengthM,
      point: section.letter ?? endOfPiece(strand.last),
    };
  });
  return {strands, ends};
}

/** The pieces between two distances along a strand. */
export function sliceStrand({pieces}, fromM, toM) {
  const kept = [];
  let startM = 0;
  for (const piece of pieces) {
    const {lengthM, turnDegPerM, yawDeg} = piece;
    const skipM = Math.max(0, fromM - startM);
    const keptM = Math.min(lengthM, toM - startM) - skipM;
    if (keptM > 0) {
      const {x, y, headingDeg} = alongPiece(piece, skipM);
      kept.push({x, y, headingDeg, lengthM: keptM, turnDegPerM, yawDeg});
    }
    startM += lengthM;
  }
  return kept;
}
