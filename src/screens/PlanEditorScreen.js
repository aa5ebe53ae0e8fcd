import {Screen} from '../components/Screen';
import {TopBar} from '../components/TopBar';

export const PlanEditorScreen = () => (
  <Screen>
    <TopBar />
  </Screen>
);
