import {Screen} from '../components/Screen';
import {TopBar} from '../components/TopBar';

export const RoutineEditorScreen = () => (
  <Screen>
    <TopBar />
  </Screen>
);
