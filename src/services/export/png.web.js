import {paperColours} from '../../constants/paperTheme';
import {pageSvg} from '../../core/sheets';

export const pngFile = async ({sheet, page, pxPerPt, name}) => {
  const image = new Image();
  const svg = new Blob([pageSvg(sheet, page, pxPerPt)], {
    type: 'image/svg+xml',
  });
  image.src = URL.createObjectURL(svg);
  await image.decode().finally(() => URL.revokeObjectURL(image.src));

  const canvas = new OffscreenCanvas(image.width, image.height);
  const context = canvas.getContext('2d');
  // A page is not a whole number of pixels, so its edge would be see-through.
  context.fillStyle = paperColours.paper;
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(image, 0, 0);
  const png = await canvas.convertToBlob();
  // Safari limits the memory of all canvases together, and is slow to collect them.
  canvas.width = 0;
  return new File([png], name, {type: png.type});
};
