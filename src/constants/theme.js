const accent = '#274DD3';

// The two grounds share their keys, so one component can stand on either.
export const colours = {
  ground: '#F5F5F5',
  card: '#FFFFFF',
  control: '#E9E9EC',
  hairline: '#DEDEE3',
  ink: '#1A1A1A',
  muted: '#66666E',
  accent,
  accentInk: accent,
  accentTint: '#E8ECFB',
  onAccent: '#FFFFFF',
  danger: '#B8232B',
  dangerTint: '#FDECEC',
  warning: '#8A5200',
  warningTint: '#FFF3DD',
  switchOff: '#8E8E96',
  kind: {course: '#0F766E', routine: accent, plan: '#7C3AED'},
  scrim: 'rgba(10, 10, 14, 0.45)',
  gait: {halt: '#6B6B73', walk: '#15803D', trot: accent, canter: '#C2500A'},
};

export const stageColours = {
  ...colours,
  ground: '#0D0D10',
  card: '#1B1C20',
  control: '#2A2B31',
  hairline: '#35363D',
  ink: '#FFFFFF',
  muted: '#A2A2AB',
  accentInk: '#8FA9FF',
  accentTint: '#1E2747',
  danger: '#FF8A8F',
  dangerTint: '#3A1A1D',
  warning: '#FFC46B',
  warningTint: '#372A14',
  gait: {halt: '#A2A2AB', walk: '#2FBF7A', trot: '#4F7DFF', canter: '#FF8A3D'},
};

// Weight comes from the family: Android cannot pick a bundled file by weight.
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  bold: 'Inter-Bold',
  heavy: 'Inter-ExtraBold',
};

const style = (fontFamily, fontSize, lineHeight, letterSpacing = 0) => ({
  fontFamily,
  fontSize,
  lineHeight,
  letterSpacing,
});

export const type = {
  title: style(fonts.heavy, 32, 38, -0.8),
  heading: style(fonts.heavy, 22, 28, -0.4),
  figure: {...style(fonts.heavy, 24, 30, -0.4), fontVariant: ['tabular-nums']},
  strong: style(fonts.bold, 16, 21),
  body: style(fonts.regular, 16, 23),
  // No line height: it pushes an iOS input's text off centre. The box shows the focus.
  input: {
    fontFamily: fonts.medium,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  control: style(fonts.bold, 14, 18),
  tab: style(fonts.bold, 11, 15),
  caption: style(fonts.medium, 13, 18),
  label: {...style(fonts.bold, 11, 15, 0.6), textTransform: 'uppercase'},
};

// Display sizes are large already; doubling them would push content off a phone.
export const maxTextScale = variant => (type[variant].fontSize > 20 ? 1.3 : 2);

export const space = {xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28};
export const radius = {field: 12, card: 16, sheet: 28, pill: 999};
export const shadows = {glow: '0 4px 12px rgba(39, 77, 211, 0.35)'};

export const TOUCH_PX = 44;
export const READING_WIDTH_PX = 720;
