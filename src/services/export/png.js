import {PixelRatio} from 'react-native';
import {captureRef} from 'react-native-view-shot';
import {base64File} from './files';

export const pngFile = async ({sheet, page, pxPerPt, name, showPage}) => {
  // A capture adds no detail, so the page is laid out at the picture's full size.
  const view = await showPage(
    page,
    (sheet.widthPt * pxPerPt) / PixelRatio.get(),
  );
  const base64 = await captureRef(view, {
    format: 'png',
    // Android may put a temporary file where the share provider cannot reach it.
    result: 'base64',
    // iOS's default method gives a blank picture of a view larger than the screen.
    useRenderInContext: true,
  });
  return base64File(name, 'image/png', base64);
};
