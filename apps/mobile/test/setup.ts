import { setUpTests } from 'react-native-reanimated';

setUpTests();

// @gorhom/bottom-sheet causes these on every render: it passes dependency arrays to Reanimated
// hooks, and the test renderer has no native views.
const IGNORED_WARNINGS = /Dependencies should only be used on the web|scrollable node handle/;

const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!IGNORED_WARNINGS.test(message)) {
    printWarning(message, ...details);
  }
};
