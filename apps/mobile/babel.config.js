module.exports = (api) => {
  const apiUrl = api.cache.using(() => process.env.TENMOONS_API_URL);
  // Metro sets the environment to production for a release bundle.
  if (api.env('production') && !apiUrl?.startsWith('https://')) {
    throw new Error(`A release bundle needs an https:// TENMOONS_API_URL, but it is "${apiUrl}".`);
  }

  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      // zod uses `export * as`, which the React Native preset does not transform.
      '@babel/plugin-transform-export-namespace-from',
      ['transform-inline-environment-variables', { include: ['TENMOONS_API_URL'] }],
      'react-native-worklets/plugin',
    ],
  };
};
