import {readFile, unlink} from '@dr.pogodin/react-native-fs';
import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {pickFile} from '../pickFile';

beforeEach(() => {
  jest.resetAllMocks();
  pick.mockResolvedValue([{uri: 'content://docs/7', size: 2}]);
});

test('reads a local copy of the picked file, and removes the copy', async () => {
  const localUri = 'file:///caches/1/import.json';
  keepLocalCopy.mockResolvedValue([{status: 'success', localUri}]);
  readFile.mockResolvedValue('{}');

  const file = await pickFile();
  expect(file.bytes).toBe(2);
  expect(keepLocalCopy).not.toHaveBeenCalled();
  expect(await file.readText()).toBe('{}');
  expect(keepLocalCopy).toHaveBeenCalledWith({
    files: [{uri: 'content://docs/7', fileName: 'import.json'}],
    destination: 'cachesDirectory',
  });
  expect(readFile).toHaveBeenCalledWith(localUri, 'utf8');
  expect(unlink).toHaveBeenCalledWith(localUri);
});

test('a failed copy rejects', async () => {
  keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'No space'}]);
  await expect((await pickFile()).readText()).rejects.toThrow('No space');
});

test('cancelling gives null', async () => {
  pick.mockRejectedValue({code: 'OPERATION_CANCELED'});
  expect(await pickFile()).toBeNull();
});
