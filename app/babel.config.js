module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // Files outside the root are processed too when they import Unistyles.
    plugins: [['react-native-unistyles/plugin', { root: 'features', autoProcessPaths: ['components/PrivateInput'] }]],
  };
};
