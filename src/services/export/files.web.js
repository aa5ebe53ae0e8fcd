// Browsers drop downloads that start in a burst.
const BETWEEN_DOWNLOADS_MS = 150;

const leftovers = [];

/** `release` frees something that must outlast its export, once the next one starts. */
export const keepUntilCleared = release => leftovers.push(release);

export const clearExports = async () =>
  leftovers.splice(0).forEach(release => release());

export const textFile = async (name, type, pieces) =>
  new File(pieces, name, {type});

const download = async files => {
  for (const file of files) {
    const href = URL.createObjectURL(file);
    keepUntilCleared(() => URL.revokeObjectURL(href));
    Object.assign(document.createElement('a'), {
      href,
      download: file.name,
    }).click();
    await new Promise(resolve => setTimeout(resolve, BETWEEN_DOWNLOADS_MS));
  }
};

/** A desktop's share menu cannot save a file, so only touch screens get one. */
export const shareFiles = async files => {
  if (
    !matchMedia('(pointer: coarse)').matches ||
    !navigator.canShare?.({files})
  ) {
    return download(files);
  }
  // A browser refuses some file types, and any share that comes long after the tap.
  return navigator
    .share({files})
    .catch(error => error.name !== 'AbortError' && download(files));
};
