// Each test file loads the app anew and uses a small part of it, so Jest loads these on first use.
const lazilyImportingDirectories = [
  '../src/components',
  '../src/screens',
  '../node_modules/@react-navigation',
  '../node_modules/d3-array',
  '../node_modules/d3-interpolate',
  '../node_modules/d3-scale',
  '../node_modules/d3-shape',
  '../node_modules/react-native-gesture-handler',
  '../node_modules/react-native-paper',
  '../node_modules/react-native-reanimated',
  '../node_modules/react-native-screens',
  '../node_modules/react-native-svg',
];

module.exports = {
  extends: '../babel.config.js',
  overrides: [
    {
      include: lazilyImportingDirectories,
      exclude: /\.test\.tsx$/,
      presets: [['babel-preset-expo', { lazyImports: () => true }]],
    },
  ],
};
