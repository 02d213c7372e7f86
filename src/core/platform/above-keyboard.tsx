/** iOS insets each ScrollView for the keyboard, and a browser resizes the page. */
export { View as AboveKeyboard } from 'react-native';
