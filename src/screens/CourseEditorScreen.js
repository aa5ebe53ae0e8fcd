import {CourseWorkspace} from '../components/course';
import {DocumentGate, EditorBar, TitleInput} from '../components/editor';
import {Screen} from '../components/Screen';

export const CourseEditorScreen = ({route}) => (
  <DocumentGate kind="course" id={route.params.id}>
    <Screen wide openBottom>
      <EditorBar />
      <TitleInput compact />
      <CourseWorkspace />
    </Screen>
  </DocumentGate>
);
