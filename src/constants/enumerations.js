export const KINDS = ['course', 'routine', 'plan'];
export const LEVELS = [
  'Beginner',
  'Novice',
  'Intermediate',
  'Advanced',
  'Professional',
];
export const FOCUSES = [
  'transitions',
  'conditioning',
  'jumping',
  'flatwork',
  'lateral',
  'rhythm',
  'gymnastics',
];
export const MOVING_GAITS = ['walk', 'trot', 'canter'];
export const GAITS = ['halt', ...MOVING_GAITS];
export const VARIANTS = ['collected', 'working', 'medium', 'extended'];
export const SIDES = ['left', 'right'];
export const POSITIONS = ['shoulder-fore', 'shoulder-in', 'travers', 'renvers'];
export const CHANGES = ['trot', 'simple', 'flying'];
export const ARENAS = ['20x40', '20x60'];
export const ENTRIES = ['A', 'C', 'side'];
export const LANGUAGES = ['en', 'de', 'fr', 'es', 'it', 'sv'];
