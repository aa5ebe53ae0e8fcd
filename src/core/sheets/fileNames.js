// Even in four-byte letters this stays within a file system's 255 bytes.
const MOST_CHARACTERS = 50;

/** Letters and digits of any script, joined by hyphens: safe in a path and in a URL. */
export const safeName = (title, fallback) =>
  [...title.normalize('NFC').replace(/[^\p{L}\p{M}\p{N}]+/gu, '-')]
    .slice(0, MOST_CHARACTERS)
    .join('')
    .replace(/^-|-$/g, '') || fallback;

/** "name.png" for a single file, else "name-01.png" and so on, which sort in order. */
export const numberedName = (name, extension, index, count) =>
  count === 1
    ? `${name}.${extension}`
    : `${name}-${String(index + 1).padStart(String(count).length, '0')}.${extension}`;
