// react-native-modal causes these in a browser, once for every sheet. Metro copies each one to the
// terminal with its stack, which would bury real errors.
const IGNORED_PREFIXES = [
  'BackHandler is not supported on web',
  'Accessing element.ref was removed in React 19',
  'Animated: `useNativeDriver` is not supported',
];

/** Drops the console messages that concern only react-native-web. */
export function ignoreLibraryWarnings() {
  for (const level of ['error', 'warn']) {
    const printMessage = console[level];
    console[level] = (message, ...details) => {
      if (!IGNORED_PREFIXES.some(prefix => String(message).startsWith(prefix))) {
        printMessage(message, ...details);
      }
    };
  }
}
