const resolve = require('react-native-worklets/jest/resolver');

module.exports = (request, options) => {
  // Only Firebase Auth's phone build can keep a sign-in in AsyncStorage.
  if (request === '@firebase/auth')
    return resolve(request, { ...options, conditions: ['react-native'] });
  // Metro takes the source of these, and only there does Babel make their worklets correctly.
  if (
    /ReanimatedSwipeable$|^@gorhom\/bottom-sheet$|^react-native-reorderable-list$/.test(request)
  ) {
    return resolve(request, {
      ...options,
      packageFilter: (manifest) => ({ ...manifest, main: manifest['react-native'] }),
    });
  }
  return resolve(request, options);
};
