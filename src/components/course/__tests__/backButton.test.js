import {render} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  courseOf,
  lineOf,
  obstacleOf,
} from '../../../core/course/__tests__/courses';
import '../../../i18n';
import {CourseDock} from '../CourseDock';

jest.mock('@react-navigation/native', () => ({
  useFocusEffect: effect => require('react').useEffect(effect, [effect]),
}));

afterEach(() => jest.restoreAllMocks());

test.each([
  ['library', ['closeLibrary']],
  ['obstacle', ['deselect']],
  ['line', ['deselect']],
  ['pen', ['finishLine']],
  ['overview', []],
])('Android’s back button in the %s panel calls %j', (panel, expected) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const called = [];
  const tools = {
    panel,
    obstacle: obstacleOf(),
    line: lineOf([]),
    pen: lineOf([]),
    closeLibrary: () => called.push('closeLibrary'),
    deselect: () => called.push('deselect'),
    finishLine: () => called.push('finishLine'),
  };
  render(
    <GestureHandlerRootView>
      <CourseDock course={courseOf()} tools={tools} />
    </GestureHandlerRootView>,
  );
  listen.mock.calls.forEach(([, onBack]) => onBack());
  expect(called).toEqual(expected);
});
