export const LIMITS = {
  titleChars: 80,
  goalChars: 200,
  descriptionChars: 2000,
  historySteps: 50,

  steps: 300,
  routineSec: 2 * 60 * 60,
  noteChars: 200,
  repeats: {min: 1, max: 10},
  count: {min: 1, max: 30},
  everyStrides: {min: 1, max: 8},
  circleDiameterM: {min: 1, max: 20},
  depthM: {min: 1, max: 20},
  pacePercent: {min: 60, max: 140},
  musicSections: 50,

  arenaWidthM: {min: 10, max: 100},
  arenaLengthM: {min: 20, max: 150},
  surfaceChars: 40,
  obstacles: 200,
  obstacleLabelChars: 4,
  heightCm: {min: 0, max: 200},
  lines: 50,
  linePoints: 200,
  strides: {min: 1, max: 999},

  exercises: 100,
  exerciseMinutes: {min: 1, max: 120},
  instructionsChars: 1000,

  designFileBytes: 50 * 1024 * 1024,
  backupPartBytes: 20 * 1024 * 1024,
};
