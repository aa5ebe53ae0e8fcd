import Slider from '@react-native-community/slider';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Profiler} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {trigger} from 'react-native-haptic-feedback';
import {G, Path} from 'react-native-svg';
import {runOnUIAsync, scheduleOnRN} from 'react-native-worklets';
import '../../../i18n';
import {routineOf} from '../../../core/dressage/__tests__/routines';
import {SimulationScreen} from '../../../screens/SimulationScreen';
import {Ghosts} from '../Ghosts';

const mockNavigation = {addListener: () => () => {}, popTo: jest.fn()};
jest.mock('@react-navigation/native', () => ({
  useNavigation: () => mockNavigation,
  useIsFocused: () => true,
  useFocusEffect: () => {},
}));

const mockHanded = [];
jest.mock('react-native-reanimated', () => {
  const actual = jest.requireActual('react-native-reanimated');
  const watched = [
    'useDerivedValue',
    'useAnimatedProps',
    'useAnimatedStyle',
    'useAnimatedReaction',
    'useFrameCallback',
  ].map(name => [
    name,
    (...given) => {
      mockHanded.push(...given.filter(each => typeof each === 'function'));
      return actual[name](...given);
    },
  ]);
  return {__esModule: true, ...actual, ...Object.fromEntries(watched)};
});

const LINES = ['collected-trot A F', 'shoulder-in F M', 'collected-trot M C'];
const pass = ms => {
  for (let passed = 0; passed < ms; passed += 20) {
    act(() => jest.advanceTimersByTime(20));
  }
};

// The test window is as wide as a tablet, so both views are shown.
const open = (lines, onRender = () => {}) => {
  const routine = routineOf(lines, {
    id: 'r',
    title: 'Lesson',
    musicSections: [],
  });
  render(
    <Profiler id="simulation" onRender={onRender}>
      <SimulationScreen route={{params: {routine, startStepIndex: 1}}} />
    </Profiler>,
  );
};
const start = onRender => {
  open(LINES, onRender);
  fireEvent(screen.getByTestId('stage'), 'layout', {
    nativeEvent: {layout: {width: 750, height: 800}},
  });
  pass(200);
};

// Reanimated sets itself up on a real timer.
beforeAll(async () => {
  await runOnUIAsync(() => {});
  jest.useFakeTimers();
});
beforeEach(() => trigger.mockClear());

const functionsHanded = () => {
  const seen = new Set();
  const isForTheJsThread = each =>
    each === scheduleOnRN || /dispatchSetState/.test(each.name);
  const visit = each => {
    if (
      typeof each === 'function' &&
      !seen.has(each) &&
      !isForTheJsThread(each)
    ) {
      seen.add(each);
      each.__closure?.forEach(visit);
    }
  };
  mockHanded.length = 0;
  start();
  mockHanded.forEach(visit);
  return [...seen];
};

it('hands the UI thread nothing but worklets', () => {
  const handed = functionsHanded();
  expect(handed.map(each => each.name)).toEqual(
    expect.arrayContaining([
      'poseAt',
      'drawHeadOn',
      'advanceClock',
      'transformOf',
    ]),
  );
  expect(handed.filter(each => !each.__workletHash)).toEqual([]);
});

it('hands the UI thread one copy of the ride', () => {
  const holdsRide = each => each.__closure?.some(value => value?.runs);
  expect(functionsHanded().filter(holdsRide)).toHaveLength(1);
});

it('animates only the SVG props that phones can', () => {
  start();
  const animated = [Path, G]
    .flatMap(type => screen.UNSAFE_getAllByType(type))
    .map(element => element.props.jestAnimatedProps?.value ?? {});
  expect(new Set(animated.flatMap(Object.keys))).toEqual(
    new Set(['d', 'transform']),
  );
  expect(
    new Set(
      animated.flatMap(({transform = []}) => transform.flatMap(Object.keys)),
    ),
  ).toEqual(new Set(['translateX', 'translateY', 'rotate', 'scaleY']));
});

it('fades its ghosts in two groups, since each costs Android a bitmap', () => {
  start();
  fireEvent(screen.UNSAFE_getByType(Slider), 'valueChange', 24);
  pass(100);
  const groups = screen.UNSAFE_getByType(Ghosts.type).findAllByType(G);
  const opacities = groups.map(({props}) => props.opacity);
  expect(opacities.filter(opacity => opacity < 1)).toEqual([0.26, 0.5]);
  expect(opacities.filter(opacity => opacity === 1).length).toBeGreaterThan(2);
});

it('keeps its live regions from being flattened away on Android', () => {
  start();
  const regions = screen
    .UNSAFE_getAllByType(View)
    .filter(({props}) => props['aria-live']);
  expect(regions.map(({props}) => props.collapsable)).toEqual([false, false]);
});

it('renders when the second changes, not for each frame', () => {
  const onRender = jest.fn();
  start(onRender);
  pass(1000);
  onRender.mockClear();
  pass(2000);
  expect(screen.getByTestId('time-gone')).toHaveTextContent('0:09');
  expect(onRender.mock.calls.length).toBeLessThanOrEqual(6);
});

it('ticks at each movement under the finger, and speaks the caption', () => {
  start();
  const slider = screen.UNSAFE_getByType(Slider);
  fireEvent(slider, 'slidingStart', 6);
  [7, 8, 24, 25].forEach(sec => fireEvent(slider, 'valueChange', sec));
  pass(100);
  expect(trigger.mock.calls).toEqual([['selection']]);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Collected trot. M → C. Last movement',
  );
});

it('holds the horse under the finger and rides on after it, in the order that iOS reports a drag', () => {
  start();
  const report = (...events) =>
    events.forEach(name =>
      fireEvent(screen.UNSAFE_getByType(Slider), name, 10),
    );
  report(
    'slidingStart',
    'valueChange',
    'slidingStart',
    'slidingComplete',
    'valueChange',
  );
  pass(1500);
  expect(screen.getByTestId('time-gone')).toHaveTextContent('0:10');
  report('slidingComplete');
  pass(1500);
  expect(screen.getByTestId('time-gone')).toHaveTextContent('0:11');
});

it.each([
  [[], 'Nothing to ride yet', 'Add movements', undefined],
  [
    ['collected-trot A F', 'half-pass F M'],
    "Movement 2 can't be ridden",
    'Show this movement',
    1,
  ],
])(
  'says why %j cannot be played and leads to the editor',
  (lines, title, action, stepIndex) => {
    open(lines);
    expect(screen.getByText(title)).toBeOnTheScreen();
    fireEvent.press(screen.getByRole('button', {name: action}));
    expect(mockNavigation.popTo).toHaveBeenLastCalledWith('RoutineEditor', {
      id: 'r',
      stepIndex,
    });
  },
);
