import {AppState} from 'react-native';

export const onLeavingApp = listener => {
  AppState.addEventListener(
    'change',
    state => state !== 'active' && listener(),
  );
};

// A phone lets a write finish in the background, so nothing needs stashing.
export const stashUnsaved = () => {};
export const dropStashed = () => {};
export const readStashed = () => [];
