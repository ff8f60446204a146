const resolveForReanimated = require('react-native-reanimated/jest/resolver');

/**
 * Resolves @gorhom/bottom-sheet by its `react-native` field, as Metro does. In its CommonJS build
 * the worklets capture the whole react-native module, whose deprecated getters then print warnings.
 */
function selectMetroEntry(manifest) {
  return manifest.name === '@gorhom/bottom-sheet'
    ? { ...manifest, main: manifest['react-native'] }
    : manifest;
}

module.exports = (request, options) =>
  resolveForReanimated(request, { ...options, packageFilter: selectMetroEntry });
