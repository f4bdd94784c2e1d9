module.exports = {
  presets: [
    ['babel-preset-expo', {unstable_transformProfile: 'hermes-stable'}],
  ],
  // Bundles only the Paper components that the app imports.
  env: {production: {plugins: ['react-native-paper/babel']}},
};
