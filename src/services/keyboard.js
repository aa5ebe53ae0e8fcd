// React Native reports no hardware keys outside a text field.
export const hasKeyboard = () => false;
export const onKey = () => () => {};
