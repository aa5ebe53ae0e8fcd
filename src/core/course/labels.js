import clamp from 'lodash/clamp';
import range from 'lodash/range';
import {advance, between} from '../dressage/geometry';
import {kindOf} from './catalogue';
import {distance, localPoint, placePoint} from './geometry';
import {effortLabels} from './numbering';
import {createRoom} from './room';

const GAP_PX = 4;
// Nearer than this to a neighbour, a number could be taken for the neighbour's.
const NEIGHBOUR_GAP_PX = 7;
// Where on the obstacle's width a leader ends: on the pole, since neighbours' wings may touch.
const LEADER_END_SHARE = 0.3;
const LEADER_TAKES = {radiusPx: 1, everyPx: 6};
const LEADER_PROBES = {radiusPx: 0.5, everyPx: 2};
// A leader may pass under this much of another label's rim.
const RIM_PX = 2.5;
// Straight out from the wing first.
const WAYS_DEG = [0, 25, -25, 50, -50, 75, -75, 105, -105, 140, -140];

const ringsOf = radiiPx =>
  radiiPx.flatMap(radiusPx =>
    WAYS_DEG.map(deg => advance({x: 0, y: 0}, deg, radiusPx)),
  );

const TIDY_RINGS_PX = ringsOf([15, 23, 31, 43, 58]);
// Where there is no clear ground, a label may lie on an obstacle.
const CROWDED_RINGS_PX = ringsOf([12, 24, 38, 52, 68, 86, 106]);

/** A label's size on the page. It shrinks a little in a crowded, distant view, but stays legible. */
export const labelSizePx = (text, pxPerM) => {
  const heightPx = clamp(11 + pxPerM * 0.6, 14, 22);
  const fontPx = heightPx * 0.64;
  return {
    fontPx,
    heightPx,
    widthPx: Math.max(heightPx, fontPx * (0.66 * text.length + 0.5)),
  };
};

/** Where the obstacle's labels belong, in its own frame: by the rider's right wing. */
const wingSpots = (obstacle, pxPerM) => {
  const {widthM, effortsY} = kindOf(obstacle);
  return effortLabels(obstacle).map((text, index) => ({
    text,
    x: widthM / 2 + (labelSizePx(text, pxPerM).widthPx / 2 + GAP_PX) / pxPerM,
    y: effortsY[index],
  }));
};

// Places round both wings, nearest first. A place's leader is looked at only once it has room.
const onRings = ({obstacle, spot}, offsetsPx, pxPerM, hasRoom, isReached) => {
  const {widthM} = kindOf(obstacle);
  for (const offset of offsetsPx) {
    for (const side of [1, -1]) {
      const place = placePoint(
        {
          x: side * (widthM / 2 + offset.x / pxPerM),
          y: spot.y + offset.y / pxPerM,
        },
        obstacle,
      );
      if (hasRoom(place)) {
        place.leaderTo = placePoint(
          {x: side * widthM * LEADER_END_SHARE, y: spot.y},
          obstacle,
        );
        if (isReached(place)) {
          return place;
        }
      }
    }
  }
  return undefined;
};

const leaderDots = (place, pxPerM, {radiusPx, everyPx}) =>
  place.leaderTo
    ? range(0, 1, everyPx / (distance(place, place.leaderTo) * pxPerM)).map(
        share => ({
          ...between(place.leaderTo, place, share),
          radiusM: radiusPx / pxPerM,
        }),
      )
    : [];

const findPlaces = (course, view) => {
  const {pxPerM} = view;
  const room = createRoom(course, view);
  const wanted = course.obstacles.flatMap(obstacle =>
    wingSpots(obstacle, pxPerM).map(spot => ({
      obstacle,
      spot,
      size: labelSizePx(spot.text, pxPerM),
    })),
  );
  const isLegible = disc => room.isInside(disc) && room.isOffWriting(disc);
  const isClear = disc => isLegible(disc) && room.isOffObstacles(disc);
  const take = (place, {size}) => {
    room.discsOf(place, size).forEach(room.take);
    leaderDots(place, pxPerM, LEADER_TAKES).forEach(room.take);
    return place;
  };
  const wingsOf = ({obstacle, spot: {x, y}}) =>
    [x, -x].map(side => placePoint({x: side, y}, obstacle));

  // All that fit beside a wing go first, so that no leader takes their place.
  const atWings = wanted.map(label => {
    const clearWings = wingsOf(label).filter(wing =>
      room.discsOf(wing, label.size).every(isClear),
    );
    const place =
      clearWings.find(wing =>
        room
          .discsOf(wing, label.size)
          .every(disc =>
            room.isOffObstacles(disc, NEIGHBOUR_GAP_PX, label.obstacle),
          ),
      ) ?? clearWings[0];
    return place && take(place, label);
  });
  const furtherOff = label => {
    const passes = test => place => room.discsOf(place, label.size).every(test);
    const isReached = place =>
      leaderDots(place, pxPerM, LEADER_PROBES).every(
        dot =>
          room.isOffObstacles(dot, 0, label.obstacle) &&
          room.isOffWriting({...dot, radiusM: -RIM_PX / pxPerM}),
      );
    return (
      onRings(label, TIDY_RINGS_PX, pxPerM, passes(isClear), isReached) ??
      onRings(label, CROWDED_RINGS_PX, pxPerM, passes(isLegible), () => true) ??
      wingsOf(label)[0]
    );
  };
  return wanted.map((label, index) => ({
    obstacleId: label.obstacle.id,
    text: label.spot.text,
    ...(atWings[index] ?? take(furtherOff(label), label)),
  }));
};

// The plan, the selected obstacle and every touch ask for the same answer.
const lastPlaced = new WeakMap();

/**
 * Every label's place in the arena, as {obstacleId, text, x, y}: beside a wing, or else on
 * the nearest free ground with a leader line to the point `leaderTo`.
 */
export const placeLabels = (course, {pxPerM, turnDeg = 0}) => {
  const key = [course.arenaWidthM, course.arenaLengthM, pxPerM, turnDeg].join();
  if (lastPlaced.get(course.obstacles)?.key !== key) {
    const labels = findPlaces(course, {pxPerM, turnDeg});
    lastPlaced.set(course.obstacles, {key, labels});
  }
  return lastPlaced.get(course.obstacles).labels;
};

/** The selected obstacle's labels in its own frame. They lie over the plan, so they need no leader. */
export const heldLabelSpots = (obstacle, course, view) => {
  const placed = placeLabels(course, view).filter(
    ({obstacleId}) => obstacleId === obstacle.id,
  );
  return wingSpots(obstacle, view.pxPerM).map((spot, index) =>
    placed[index] && !placed[index].leaderTo
      ? {...spot, ...localPoint(placed[index], obstacle)}
      : spot,
  );
};
