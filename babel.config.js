const {
  BUILD_VARIABLE_NAMES,
  validateReleaseApiUrl,
} = require('./scripts/lib/buildVariables');

module.exports = api => {
  if (api.env('production')) {
    validateReleaseApiUrl(process.env.API_URL);
  }

  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      [
        'transform-inline-environment-variables',
        {include: BUILD_VARIABLE_NAMES},
      ],
      // The worklets plugin must be the last entry.
      'react-native-worklets/plugin',
    ],
  };
};
