const swcJest = require('@swc/jest');
const babelJest = require('babel-jest');

const REANIMATED_IMPORT_PATTERN = /from ['"]react-native-reanimated['"]/;
const FLOW_PACKAGE_PATTERN = /node_modules[/\\]@?react-native[/\\]/;

function createSwcTransformer(platform, parser) {
  return swcJest.createTransformer({
    sourceMaps: true,
    inputSourceMap: false,
    // These options give modules, class fields and `EXPO_OS` the semantics of babel-preset-expo.
    module: { strictMode: false },
    jsc: {
      parser,
      transform: {
        useDefineForClassFields: false,
        react: { runtime: 'automatic' },
        optimizer: {
          simplify: false,
          globals: { envs: [], vars: { 'process.env.EXPO_OS': JSON.stringify(platform) } },
        },
      },
    },
  });
}

/**
 * Jest's transformer for `platform`. SWC is many times as fast as Babel, which is used only for
 * files that import Reanimated, because its hooks require the worklets plugin.
 */
function createTransformer({ platform }) {
  const babel = babelJest.createTransformer({
    caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
  });
  const tsx = createSwcTransformer(platform, { syntax: 'typescript', tsx: true });
  const typescript = createSwcTransformer(platform, { syntax: 'typescript' });
  const javascript = createSwcTransformer(platform, { syntax: 'ecmascript', jsx: true });
  const flow = createSwcTransformer(platform, {
    syntax: 'flow',
    all: true,
    components: true,
    enums: true,
    jsx: true,
  });

  function selectTransformer(source, filePath) {
    if (REANIMATED_IMPORT_PATTERN.test(source)) return babel;
    if (filePath.endsWith('.tsx')) return tsx;
    if (filePath.endsWith('.ts')) return typescript;
    return FLOW_PACKAGE_PATTERN.test(filePath) ? flow : javascript;
  }

  return {
    getCacheKey: (source, filePath, options) =>
      selectTransformer(source, filePath).getCacheKey(source, filePath, options),
    process: (source, filePath, options) =>
      selectTransformer(source, filePath).process(source, filePath, options),
  };
}

module.exports = { createTransformer };
