import {memo, useMemo} from 'react';
import Svg from 'react-native-svg';
import {Shapes} from '../arena';

/** One of a sheet's pages, at any size. */
export const Page = memo(({sheet, page, widthPx}) => {
  const shapes = useMemo(() => page(), [page]);
  return (
    <Svg
      width={widthPx}
      height={(widthPx * sheet.heightPt) / sheet.widthPt}
      viewBox={`0 0 ${sheet.widthPt} ${sheet.heightPt}`}>
      <Shapes shapes={shapes} />
    </Svg>
  );
});
