import {Refusal} from './Refusal';

export const FORMAT_NAME = 'equestrian-training-planner';

// Shared by stored items and design files. Raising it needs a tested migration.
export const FORMAT_VERSION = 1;

export const checkVersion = version => {
  if (version !== FORMAT_VERSION) {
    throw new Refusal(
      version > FORMAT_VERSION ? 'newerVersion' : 'unknownVersion',
    );
  }
};
