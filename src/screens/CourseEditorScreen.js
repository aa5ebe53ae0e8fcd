import {useLayoutEffect} from 'react';
import {CourseWorkspace} from '../components/course';
import {DocumentGate, EditorBar, TitleInput} from '../components/editor';
import {Screen} from '../components/Screen';

export const CourseEditorScreen = ({navigation, route}) => {
  // On iOS a line drawn from left to right would otherwise swipe the screen away.
  useLayoutEffect(
    () => navigation.setOptions({gestureEnabled: false}),
    [navigation],
  );

  return (
    <DocumentGate kind="course" id={route.params.id}>
      <Screen wide openBottom>
        <EditorBar />
        <TitleInput compact />
        <CourseWorkspace />
      </Screen>
    </DocumentGate>
  );
};
