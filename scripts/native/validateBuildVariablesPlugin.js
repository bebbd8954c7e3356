const { parseBuildConfig } = require('../../src/config/parseBuildConfig.ts');

/** A Babel plugin for `buildVariables.ts`. Fails the bundle when a value that react-native-dotenv inlined is invalid. */
module.exports = () => ({
  visitor: {
    ExportNamedDeclaration(path) {
      const variables = path.get('declaration.declarations.0.init');
      parseBuildConfig(variables.evaluate().value);
    },
  },
});
