export const hasKeyboard = () =>
  window.matchMedia('(any-hover: hover)').matches;

/** Calls `listener` with each plain key, in lower case. It returns whether it used the key. */
export const onKey = listener => {
  const onKeyDown = event => {
    const pressesControl =
      event.key === ' ' && event.target.closest('button, [tabindex="0"]');
    const isCommand = event.ctrlKey || event.metaKey || event.altKey;
    const isInSheet = event.target.closest('[aria-modal]');
    if (
      !pressesControl &&
      !isCommand &&
      !isInSheet &&
      listener(event.key.toLowerCase())
    ) {
      event.preventDefault();
    }
  };
  window.addEventListener('keydown', onKeyDown);
  return () => window.removeEventListener('keydown', onKeyDown);
};
