import {Screen} from '../components/Screen';
import {TopBar} from '../components/TopBar';

export const CourseEditorScreen = () => (
  <Screen>
    <TopBar />
  </Screen>
);
