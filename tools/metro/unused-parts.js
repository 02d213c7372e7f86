// Parts that a library's index exports and this app never calls. Metro does not
// shake them out, so each is built as an empty module. To use one, take it off.

const EVERYWHERE = [
  /zod\/v4\/locales\/index\./,
  /zod\/v4\/core\/(compile|serialize)\./,
  /zod\/v4\/classic\/(deserialize|from-json-schema)\./,
];

const ON_THE_WEB = [
  // Entering, exiting and layout animations, and the phones' half of CSS ones.
  /react-native-reanimated\/lib\/module\/layoutReanimation\/default/,
  /react-native-reanimated\/lib\/module\/layoutReanimation\/web\/animation\//,
  // Gestures are declared with Gesture and GestureDetector alone.
  /react-native-gesture-handler\/lib\/module\/components\/(touchables|Pressable|Swipeable|DrawerLayout)/,
  // The shell draws its own tabs and headers.
  /expo-router\/build\/(layouts\/Tabs\.|react-navigation\/bottom-tabs\/)/,
  /expo-router\/assets\/.*\.png$/,
];

function isUnused(file, platform) {
  const parts =
    platform === 'web' ? [...EVERYWHERE, ...ON_THE_WEB] : EVERYWHERE;
  const path = file.replaceAll('\\', '/');
  return parts.some((part) => part.test(path));
}

module.exports = { isUnused };
