import {fireEvent, render, screen} from '@testing-library/react-native';
import {App} from '../../App';
import {store} from '../services/storage';
import designFile from '../services/storage/__tests__/version-1/design-file.json';

// Jest takes the phone's half of every twin, which no browser test runs.
jest.useFakeTimers();

const PHONE = {x: 0, y: 0, width: 390, height: 600};

const layOut = () => {
  for (const view of screen.UNSAFE_root.findAll(
    ({type, props}) => type === 'View' && props.onLayout,
  )) {
    fireEvent(view, 'layout', {
      nativeEvent: {layout: PHONE},
      persist: () => {},
    });
  }
};

const press = async name => {
  fireEvent.press((await screen.findAllByLabelText(name)).at(-1));
  await screen.findAllByRole('button');
  layOut();
};

beforeAll(() => store.put(designFile.items));

test.each([
  ['the course editor', [/^Two fences/, 'Obstacles'], /Oxer/],
  ['the simulation', [/^Kür sketch/, 'Play'], /Next: Halt and salute/],
  [
    'a new step',
    [
      /^Kür sketch/,
      'Add movement',
      'Lateral work',
      'Shoulder-in',
      'More options',
    ],
    'Times ridden',
  ],
  ['a followed plan', [/^Tuesday/, 'Follow'], 'Twice each way.'],
  ['the export screen', [/^Kür sketch/, 'Export'], 'Share / Print'],
  [
    'the lateral guide',
    [/^Templates/, /^Lateral work guide/],
    'Shoulder-in left',
  ],
  ['settings', [/^Settings/, 'Delete all data'], 'Delete everything'],
])('%s opens with the phone’s modules', async (name, presses, text) => {
  render(<App />);
  for (const label of presses) {
    await press(label);
  }
  expect(await screen.findAllByText(text)).not.toHaveLength(0);
  expect(screen.queryByText('This screen stopped working')).toBeNull();
});
