module.exports = function configureBabel(api) {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // Metro removes no unused export, so without this plugin the whole of Paper is bundled.
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};
