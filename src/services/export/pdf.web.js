import {keepUntilCleared} from './files';

export const makePdf = async ({html, name}) => {
  const frame = Object.assign(document.createElement('iframe'), {
    srcdoc: html,
    title: name,
    inert: true,
    style: 'position:fixed;left:-100vw;width:100vw;border:0',
  });
  keepUntilCleared(() => frame.remove());
  await new Promise(resolve => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  const {fonts} = frame.contentDocument;
  await Promise.all([...fonts].map(font => font.load()));

  return () => {
    // Browsers name the PDF after one of these two titles.
    const appTitle = document.title;
    document.title = frame.contentDocument.title = name;
    frame.contentWindow.print();
    document.title = appTitle;
  };
};
