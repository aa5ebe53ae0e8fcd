import {Screen} from '../components/Screen';
import {TopBar} from '../components/TopBar';

export const FollowPlanScreen = () => (
  <Screen>
    <TopBar />
  </Screen>
);
