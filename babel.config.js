module.exports = {
  presets: ['babel-preset-expo'],
  // Limits a production bundle to the Paper components that it imports.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
