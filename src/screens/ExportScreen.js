import {Screen} from '../components/Screen';
import {TopBar} from '../components/TopBar';

export const ExportScreen = () => (
  <Screen>
    <TopBar />
  </Screen>
);
