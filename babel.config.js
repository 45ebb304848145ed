/** @param {import('@babel/core').ConfigAPI} api */
module.exports = (api) => {
  const isTest = api.env('test');
  // The shipped browser build has web/styles.ts in unistyles' place, which needs no rewriting.
  const isBrowser = api.caller(
    (caller) => caller && 'platform' in caller && caller.platform === 'web',
  );
  return {
    presets: ['babel-preset-expo'],
    plugins: [
      '@lingui/babel-plugin-lingui-macro',
      ...(isBrowser && !process.env.PHONE_LIBRARIES
        ? []
        : [['react-native-unistyles/plugin', { root: 'src' }]]),
      ...(isTest ? ['@babel/plugin-transform-dynamic-import'] : []),
    ],
  };
};
