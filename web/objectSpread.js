// Babel's helper for `{...a}` copies property descriptors, and react-native-web calls it for every element.
export default Object.assign;
