import {generatePDF} from 'react-native-html-to-pdf';
import {paperColours} from '../../constants/paperTheme';
import {movedFile, shareFiles} from './files';

export const makePdf = async ({html, name, widthPt, heightPt}) => {
  const {filePath} = await generatePDF({
    html,
    // The library does not check this name, and Android adds digits to it.
    fileName: 'sheet',
    width: widthPt,
    height: heightPt,
    // The margins are part of each page's drawing.
    padding: 0,
    bgColor: paperColours.paper,
  });
  const file = await movedFile(`${name}.pdf`, 'application/pdf', filePath);
  return () => shareFiles([file]);
};
