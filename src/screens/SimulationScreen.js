import {Screen} from '../components/Screen';
import {TopBar} from '../components/TopBar';

export const SimulationScreen = () => (
  <Screen>
    <TopBar />
  </Screen>
);
