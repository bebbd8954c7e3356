module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module:react-native-dotenv', { quiet: true }],
    // hpke has static class blocks and zod has `export * as`; the preset transforms neither.
    '@babel/plugin-transform-class-static-block',
    '@babel/plugin-transform-export-namespace-from',
    // Must be last.
    'react-native-worklets/plugin',
  ],
  overrides: [
    {
      test: filename => /config[\\/]buildVariables\.ts$/.test(filename),
      env: {
        production: {
          plugins: ['./scripts/native/validateBuildVariablesPlugin.js'],
        },
      },
    },
  ],
};
