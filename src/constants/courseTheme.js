import {colours} from './theme';

export const planColours = {
  floor: '#FFFDF8',
  gridFine: '#EFEBE0',
  gridBold: '#DAD4C4',
  ink: colours.ink,
  muted: colours.muted,
  paper: colours.card,
  groundPole: '#F2B71F',
  plank: colours.accent,
  brick: '#B5533C',
  brush: '#4C9A52',
  water: '#A9DAF5',
  ripple: '#2C7FB8',
  cone: '#F4731C',
  redFlag: '#DC2626',
  start: colours.gait.walk,
};

// Each keeps 4.5:1 on the floor, since a line's caption is written in its colour.
export const LINE_COLOURS = {
  orange: colours.gait.canter,
  blue: colours.gait.trot,
  green: colours.gait.walk,
  purple: '#7E30C4',
  pink: '#C81E78',
  black: colours.ink,
};
