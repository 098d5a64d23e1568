// The app's Metro configuration, plus a record of what imports what, written to IMPORTS_FILE.
const { mergeConfig } = require('@react-native/metro-config');
const fs = require('node:fs');
const path = require('node:path');
const appConfig = require('../../metro.config');

const inProject = file => path.relative(appConfig.projectRoot, file).replaceAll(path.sep, '/');

function recordImports(graph) {
  const imports = [...graph.dependencies].map(([file, { dependencies }]) => [
    inProject(file),
    [...dependencies.values()]
      .filter(({ absolutePath }) => absolutePath)
      .map(({ absolutePath, data }) => ({
        file: inProject(absolutePath),
        isLazy: data.data.asyncType === 'async',
      })),
  ]);
  fs.writeFileSync(process.env.IMPORTS_FILE, JSON.stringify(Object.fromEntries(imports)));
}

module.exports = mergeConfig(appConfig, {
  serializer: { experimentalSerializerHook: recordImports },
});
