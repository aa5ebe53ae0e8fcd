import {colours, stageColours} from './theme';

const turnout = {
  sheen: '#FFFFFF',
  shade: '#000000',
  marking: '#FFFFFF',
  leather: '#17171B',
  pad: '#F4F4F6',
  saddle: '#6B4128',
  breeches: '#EFE6D4',
  jacket: '#171C30',
  helmet: '#454C6B',
};

const page = {
  ...turnout,
  ground: colours.ground,
  surface: colours.card,
  grid: '#ECECEF',
  guideLine: '#D5D5DB',
  boards: colours.ink,
  letter: colours.muted,
  innerLetter: '#73737B',
  activeLetter: colours.accent,
  gait: colours.gait,
  farCoat: '#B9BCCB',
  rim: 'none',
  hair: '#1D1F2B',
  rein: '#1D1F2B',
  hoof: {LF: '#B87900', RF: '#D6336C', LH: '#0B8F80', RH: '#7C4DDB'},
};

// What an arena and a horse are painted with, on each ground they appear on.
export const palettes = {
  page,
  print: {...page, ground: colours.card},
  stage: {
    ...turnout,
    ground: stageColours.ground,
    surround: '#141418',
    surface: '#1F2025',
    grid: '#292A30',
    guideLine: '#3E3F47',
    boards: '#E9E9EC',
    letter: stageColours.muted,
    innerLetter: '#8A8A94',
    activeLetter: stageColours.ink,
    gait: stageColours.gait,
    farCoat: '#4A4E60',
    rim: '#DDE3F5',
    hair: '#F1E7D3',
    rein: '#C9B79A',
    hoof: {LF: '#FFD75E', RF: '#FF8FB1', LH: '#5CF0DA', RH: '#D2BCFF'},
  },
};
