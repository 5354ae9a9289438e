// A browser moves focused fields into view by itself.
export { Fragment as AboveKeyboard, Fragment as KeyboardRoot } from 'react';
export { View as KeyboardAvoider, ScrollView as KeyboardScroll } from 'react-native';
