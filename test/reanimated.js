// expo-router's test helper replaces Reanimated with `react-native-reanimated/mock`, which breaks
// react-native-sortables. jest.config.js maps that mock to this file, which is the real module.
module.exports = jest.requireActual('react-native-reanimated');
