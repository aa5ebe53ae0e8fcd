import {readFile, unlink} from '@dr.pogodin/react-native-fs';
import {errorCodes, keepLocalCopy, pick} from '@react-native-documents/picker';

const readPicked = async uri => {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'import.json'}],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    throw new Error(copy.copyError);
  }
  try {
    return await readFile(copy.localUri, 'utf8');
  } finally {
    await unlink(copy.localUri);
  }
};

/** `{bytes, readText}` for the chosen file, or null if the user cancels. */
export const pickFile = async () => {
  try {
    // No type filter: messengers often strip a JSON file's type.
    const [{uri, size}] = await pick();
    return {bytes: size, readText: () => readPicked(uri)};
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
};
