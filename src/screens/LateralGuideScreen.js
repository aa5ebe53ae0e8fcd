import {Screen} from '../components/Screen';
import {TopBar} from '../components/TopBar';

export const LateralGuideScreen = () => (
  <Screen>
    <TopBar />
  </Screen>
);
