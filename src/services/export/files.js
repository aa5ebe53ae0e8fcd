import {
  CachesDirectoryPath,
  appendFile,
  exists,
  mkdir,
  moveFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

// Android's share provider reaches only the internal cache.
const FOLDER = `${CachesDirectoryPath}/exports`;

export const clearExports = async () => {
  if (await exists(FOLDER)) {
    await unlink(FOLDER);
  }
};

const create = async (name, type, write) => {
  const path = `${FOLDER}/${name}`;
  await mkdir(FOLDER);
  await write(path);
  // Android finds no type for a URL with a raw "ü" in it; both systems decode this.
  return {url: encodeURI(`file://${path}`), type};
};

export const textFile = (name, type, [first, ...pieces]) =>
  create(name, type, async path => {
    await writeFile(path, first, 'utf8');
    for (const piece of pieces) {
      await appendFile(path, piece, 'utf8');
    }
  });

export const base64File = (name, type, base64) =>
  create(name, type, path => writeFile(path, base64, 'base64'));

export const movedFile = (name, type, fromPath) =>
  create(name, type, path => moveFile(fromPath, path));

/** Resolves whether or not the user goes through with it. */
export const shareFiles = files => {
  const urls = files.map(({url}) => url);
  return Share.open({
    ...(urls.length === 1 ? {url: urls[0]} : {urls}),
    type: files[0].type,
    failOnCancel: false,
  });
};
