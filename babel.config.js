const {
  assertReleaseVariables,
  readBuildVariables,
} = require('./scripts/buildVariables.cjs');

module.exports = api => {
  // Every release bundle passes through Babel, also when Gradle or Xcode builds it.
  const isRelease = api.env('production');
  if (isRelease) {
    assertReleaseVariables(readBuildVariables('production'));
  }

  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: isRelease ? ['react-native-paper/babel'] : [],
    overrides: [
      {
        // Metro also loads this file without a file name, which a string pattern rejects.
        test: fileName => Boolean(fileName?.endsWith('buildConfig.js')),
        plugins: [['module:react-native-dotenv', {quiet: true}]],
      },
    ],
  };
};
