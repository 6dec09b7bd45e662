const {
  assertReleaseVariables,
  readBuildVariables,
} = require('./scripts/buildVariables.cjs');

module.exports = api => {
  // Every release bundle passes through Babel, also when Gradle or Xcode builds it.
  if (api.env('production')) {
    assertReleaseVariables(readBuildVariables('production'));
  }

  return {
    presets: ['module:@react-native/babel-preset'],
    // Imports each part of Paper from its own module.
    plugins: ['react-native-paper/babel'],
    overrides: [
      {
        // Metro also loads this file without a file name, which a string pattern rejects.
        test: fileName => Boolean(fileName?.endsWith('buildConfig.js')),
        plugins: [['module:react-native-dotenv', {quiet: true}]],
      },
    ],
  };
};
