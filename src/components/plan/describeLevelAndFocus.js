export const describeLevelAndFocus = ({level, focus}, t) =>
  [t(`levels.${level}`), ...focus.map(each => t(`focuses.${each}`))].join(
    ' · ',
  );
