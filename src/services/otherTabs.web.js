const channel = new BroadcastChannel('library');

export const tellOtherTabs = change => channel.postMessage(change);

export const listenToOtherTabs = onChange => {
  channel.onmessage = ({data}) => onChange(data);
};
