import {Screen} from '../components/Screen';
import {TopBar} from '../components/TopBar';

export const TemplatesScreen = () => (
  <Screen>
    <TopBar />
  </Screen>
);
