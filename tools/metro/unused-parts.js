// Parts that a library's index exports and this app never calls. Metro does not
// shake them out, so each is built as an empty module. To use one, take it off.

const EVERYWHERE = [
  /zod\/v4\/locales\/index\./,
  /zod\/v4\/core\/(compile|serialize|to-json-schema|json-schema-generator)\./,
  /zod\/v4\/classic\/(deserialize|from-json-schema)\./,
];

const ON_THE_WEB = [
  // Entering, exiting and screen transitions, and the phones' half of CSS animations.
  /react-native-reanimated\/lib\/module\/layoutReanimation\/(default|animationBuilder|SharedTransition)/,
  /react-native-reanimated\/lib\/module\/layoutReanimation\/web\/(animation\/|transition\/|animationParser|createAnimation)/,
  /react-native-reanimated\/lib\/module\/(screenTransition|css\/native|css\/svg\/native)\//,
  /react-native-reanimated\/lib\/module\/(component\/(FlatList|PerformanceMonitor)|hook\/useAnimated(Sensor|Keyboard)|interpolateColor|culori)/,
  // Every animation is a withTiming.
  /react-native-reanimated\/lib\/module\/(animation\/(spring|decay|clamp|delay|repeat|sequence)|css\/easing\/)/,
  // Gestures are declared with Gesture and GestureDetector alone.
  /react-native-gesture-handler\/lib\/module\/components\/(touchables|Pressable|Swipeable|DrawerLayout|GestureButtons)/,
  // The shell draws its own stack, tabs, headers and "not found", and has no <Link>.
  /expo-router\/build\/(layouts\/Tabs\.|react-navigation\/(bottom-tabs|native-stack|elements\/(Header|Button|Badge|Label|Screen)))/,
  /expo-router\/build\/(link\/(Link|ExpoLink)\.|views\/(Unmatched|Sitemap)\.)/,
  /expo-router\/assets\/.*\.png$/,
  /react-native-web\/dist\/exports\/(Button|CheckBox|Picker|ProgressBar|SectionList|Switch|Touchable|TouchableHighlight)\//,
  // A browser reads SVG's text for itself.
  /react-native-svg\/lib\/module\/(xml|lib\/extract\/transform)/,
];

function isUnused(file, platform) {
  const parts =
    platform === 'web' ? [...EVERYWHERE, ...ON_THE_WEB] : EVERYWHERE;
  const path = file.replaceAll('\\', '/');
  return parts.some((part) => part.test(path));
}

module.exports = { isUnused };
