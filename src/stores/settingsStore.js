import {create} from 'zustand';
import {SETTINGS_ID, parseSettings} from '../core/library';
import i18n, {deviceLanguage} from '../i18n';
import {store} from '../services/storage';
import {flushSaves, queueSave, unsavedItem} from './saveQueue';

export const useSettingsStore = create(() => parseSettings({}));

const apply = settings => {
  useSettingsStore.setState(settings);
  i18n.changeLanguage(settings.language ?? deviceLanguage());
};

// Damaged settings must not keep the app from starting.
export const loadSettings = async () =>
  apply(
    parseSettings(
      unsavedItem(SETTINGS_ID) ??
        (await store.get(SETTINGS_ID).catch(() => null)),
    ),
  );

export const changeSettings = changes => {
  const settings = parseSettings({...useSettingsStore.getState(), ...changes});
  apply(settings);
  queueSave(settings);
  flushSaves();
};
