// react-native-maps cannot even be imported in a browser.
export { DrawnMap as MapView } from './drawn-map';
