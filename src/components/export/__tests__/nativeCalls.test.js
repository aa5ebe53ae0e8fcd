import * as fs from '@dr.pogodin/react-native-fs';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {PixelRatio, StyleSheet} from 'react-native';
import {generatePDF} from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import {captureRef} from 'react-native-view-shot';
import {Refusal} from '../../../core/library';
import {
  sampleItem,
  samplePlan,
} from '../../../core/library/__tests__/arbitraries';
import {useExportOptions} from '../../../hooks/useExportOptions';
import {ExportScreen} from '../../../screens/ExportScreen';
import {store} from '../../../services/storage';
import {hideToast} from '../../../stores/toastStore';
import {Toast} from '../../Toast';
import {BackupButton} from '../BackupButton';

jest.mock('@react-navigation/native', () => ({
  useIsFocused: () => true,
  useNavigation: () => ({}),
}));
jest.mock('../../../services/storage', () => ({
  store:
    require('../../../services/storage/__tests__/memoryStore').createMemoryStore(),
}));
jest.useFakeTimers();

const FOLDER = '/caches/exports';
const course = sampleItem('course', 'c', {title: '<b>Kür</b> & "A/B" #1'});
const plan = samplePlan('Lesson', ['c', 'builtin:canter-zig-zag']);

const wait = (ms = 50) => act(() => jest.advanceTimersByTimeAsync(ms));
const show = async content => {
  render(
    <>
      {content}
      <Toast />
    </>,
  );
  await wait();
};
const open = item => show(<ExportScreen route={{params: {item}}} />);
const press = async name => {
  fireEvent.press(screen.getByLabelText(name));
  await wait();
};
const firstCallOf = mock => mock.mock.invocationCallOrder[0];
const writtenText = () =>
  [...fs.writeFile.mock.calls, ...fs.appendFile.mock.calls]
    .map(([, text]) => text)
    .join('');

beforeEach(async () => {
  [...Object.values(fs), generatePDF, captureRef, Share.open].forEach(each =>
    each.mockReset?.(),
  );
  generatePDF.mockResolvedValue({filePath: '/tmp-dir/sheet123.pdf'});
  captureRef.mockResolvedValue('UE5H');
  useExportOptions.setState(useExportOptions.getInitialState());
  hideToast();
  await store.clearAll();
});

test.each([
  ['A4', 'Portrait', 595, 842],
  ['A4', 'Landscape', 842, 595],
  ['Letter', 'Portrait', 612, 792],
  ['Letter', 'Landscape', 792, 612],
])('a PDF on %s, %s', async (paper, orientation, width, height) => {
  await open(course);
  await press(paper);
  await press(orientation);
  await press('Share / Print');
  expect(generatePDF.mock.calls).toEqual([
    [
      {
        html: expect.stringContaining(`size:${width}pt ${height}pt`),
        fileName: 'sheet',
        width,
        height,
        padding: 0,
        bgColor: '#FFFFFF',
      },
    ],
  ]);
  expect(fs.moveFile.mock.calls).toEqual([
    ['/tmp-dir/sheet123.pdf', `${FOLDER}/b-Kür-b-A-B-1.pdf`],
  ]);
  expect(Share.open.mock.calls).toEqual([
    [
      {
        url: `file://${FOLDER}/b-K%C3%BCr-b-A-B-1.pdf`,
        type: 'application/pdf',
        failOnCancel: false,
      },
    ],
  ]);
});

test('old exports are removed before the new one is put in their place', async () => {
  fs.exists.mockResolvedValue(true);
  await open(course);
  await press('Share / Print');
  expect(fs.unlink.mock.calls).toEqual([[FOLDER]]);
  expect(firstCallOf(fs.unlink)).toBeLessThan(firstCallOf(fs.mkdir));
  expect(firstCallOf(fs.mkdir)).toBeLessThan(firstCallOf(fs.moveFile));
});

test('each page is captured at 300 dpi and written into the cache', async () => {
  await store.put(course);
  await open(samplePlan('Lesson', ['c']));
  await press('PNG');
  await press('Share / Print');
  for (const page of [1, 2]) {
    const view = screen.getByTestId('page-to-capture', {hidden: true});
    const {width, backgroundColor} = StyleSheet.flatten(view.props.style);
    expect(Math.round(width * PixelRatio.get())).toBe(2479);
    expect([backgroundColor, view.props.collapsable]).toEqual([
      '#FFFFFF',
      false,
    ]);
    expect(captureRef).toHaveBeenCalledTimes(page - 1);
    act(() => view.props.onLayout());
    await wait(50);
  }
  expect(captureRef.mock.calls.map(([view]) => view.props.testID)).toEqual(
    Array(2).fill('page-to-capture'),
  );
  expect(captureRef.mock.lastCall[1]).toEqual({
    format: 'png',
    result: 'base64',
    useRenderInContext: true,
  });
  const paths = [1, 2].map(page => `${FOLDER}/Lesson-${page}.png`);
  expect(fs.writeFile.mock.calls).toEqual(
    paths.map(path => [path, 'UE5H', 'base64']),
  );
  expect(Share.open.mock.calls).toEqual([
    [
      {
        urls: paths.map(path => `file://${path}`),
        type: 'image/png',
        failOnCancel: false,
      },
    ],
  ]);
  expect(screen.queryByTestId('page-to-capture', {hidden: true})).toBeNull();
});

test('a design file brings the saved items that its plan links to', async () => {
  await store.put([course, sampleItem('routine', 'unlinked')]);
  await open(plan);
  await press('Design file');
  await press('Share file');
  const path = `${FOLDER}/Lesson.json`;
  expect(fs.writeFile.mock.calls).toEqual([[path, expect.any(String), 'utf8']]);
  expect(fs.appendFile).toHaveBeenLastCalledWith(
    path,
    expect.any(String),
    'utf8',
  );
  expect(JSON.parse(writtenText()).items).toEqual([plan, course]);
  expect(Share.open.mock.calls).toEqual([
    [{url: `file://${path}`, type: 'application/json', failOnCancel: false}],
  ]);
});

test('a double tap exports once, and cancelling shows nothing', async () => {
  Share.open.mockResolvedValue({success: false, dismissedAction: true});
  await open(course);
  await press('Share / Print');
  await wait(250);
  await press('Share / Print');
  expect(Share.open).toHaveBeenCalledTimes(1);
  expect(screen.queryByText("Couldn't export")).toBeNull();
  await wait(1000);
  await press('Share / Print');
  expect(Share.open).toHaveBeenCalledTimes(2);
});

test.each([
  ['the PDF fails', () => generatePDF.mockRejectedValueOnce(new Error()), 0],
  ['the disk is full', () => fs.moveFile.mockRejectedValueOnce(new Error()), 0],
  ['sharing fails', () => Share.open.mockRejectedValueOnce(new Error()), 0],
  [
    'no answer comes',
    () => generatePDF.mockReturnValueOnce(new Promise(() => {})),
    35000,
  ],
])('when %s, the toast offers a retry that works', async (_, breakIt, ms) => {
  breakIt();
  await open(course);
  await press('Share / Print');
  await wait(ms);
  expect(screen.getByText("Couldn't export")).toBeTruthy();
  Share.open.mockClear();
  await press('Try again');
  expect(Share.open).toHaveBeenCalledTimes(1);
});

test('leaving the screen calls off its export, and the next waits its turn', async () => {
  let finish;
  generatePDF.mockReturnValueOnce(new Promise(resolve => (finish = resolve)));
  await open(course);
  await press('Share / Print');
  screen.unmount();
  await open(sampleItem('routine', 'Second'));
  await press('Share / Print');
  expect(generatePDF).toHaveBeenCalledTimes(1);
  finish({filePath: '/tmp-dir/first.pdf'});
  await wait();
  expect(Share.open.mock.calls.map(([{url}]) => url)).toEqual([
    `file://${FOLDER}/Second.pdf`,
  ]);
  expect(screen.queryByText("Couldn't export")).toBeNull();
});

test('a backup says when there is nothing, and when it left something out', async () => {
  jest.setSystemTime(new Date(2027, 2, 4, 12));
  await show(<BackupButton />);
  await press('Back up the library');
  expect(screen.getByText('There is nothing to back up yet')).toBeTruthy();
  expect(Share.open).not.toHaveBeenCalled();

  await store.put([sampleItem('plan', 'damaged'), course]);
  jest
    .spyOn(store, 'get')
    .mockResolvedValueOnce([new Refusal('damagedItem'), course]);
  await wait(1000);
  await press('Back up the library');
  expect(Share.open.mock.lastCall[0].url).toBe(
    `file://${FOLDER}/Equestrian-backup-2027-03-04.json`,
  );
  expect(JSON.parse(writtenText()).items).toEqual([course]);
  expect(screen.getByText(/^1 damaged item could not be read/)).toBeTruthy();
});
