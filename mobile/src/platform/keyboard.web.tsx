// A browser moves focused fields into view by itself.
export { Fragment as KeyboardRoot } from 'react';
export { View as AboveKeyboard, View as KeyboardAvoider, ScrollView as KeyboardScroll } from 'react-native';

// Here any scroll would count as a drag, and take the focus from the search field.
export const LIST_KEYBOARD_DISMISSAL = 'none';
