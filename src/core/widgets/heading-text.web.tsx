/** In a browser, the screen or the layer looks for its own heading. */
export { Text as HeadingText } from 'react-native';
