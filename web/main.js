import {AppRegistry, InteractionManager} from 'react-native';
import {enableScreens} from 'react-native-screens';
import {App} from '../App';
import {name} from '../app.json';
import i18n from '../src/i18n';

// Hides the tabs out of view, as on a phone, instead of stacking them beneath.
enableScreens();
// Lists then draw on by a timer: Chromium can withhold the idle callback that they would wait for.
InteractionManager.setDeadline(16);
// Fetched at once, so that no later screen needs the server.
document.fonts.forEach(font => font.load());
// Asks the browser not to evict the library when the disk runs low.
navigator.storage.persist();
i18n.on('languageChanged', language => {
  document.documentElement.lang = language;
});

AppRegistry.registerComponent(name, () => App);
AppRegistry.runApplication(name, {rootTag: document.getElementById('root')});
