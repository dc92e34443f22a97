const { createTransformer } = require('babel-jest');
const { existsSync, readFileSync } = require('node:fs');
const { join } = require('node:path');
const writeFile = require('write-file-atomic').sync;

const babelFor = (platform) =>
  createTransformer({
    // For Hermes, as Metro compiles. Otherwise each class and `await` would be rewritten.
    caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
    overrides: [{ test: /node_modules/, sourceMaps: false, inputSourceMap: false }],
  });

/**
 * Compiling the app takes a minute, and Jest would do it for each project. Only a file that reads
 * `process.env.EXPO_OS` comes out differently, so Android takes all others from iOS.
 */
exports.createTransformer = ({ platform }) => {
  const [common, own] = [babelFor('ios'), babelFor(platform)];
  const babelOf = (source) => (source.includes('EXPO_OS') ? own : common);
  const getCacheKey = (source, path, options) =>
    babelOf(source).getCacheKey(source, path, { ...options, configString: '' });

  function process(source, path, options) {
    const compiled = join(options.config.cacheDirectory, getCacheKey(source, path, options));
    if (!existsSync(compiled)) {
      const result = babelOf(source).process(source, path, options);
      writeFile(compiled, JSON.stringify(result), { fsync: false });
    }
    return JSON.parse(readFileSync(compiled, 'utf8'));
  }

  return { getCacheKey, process };
};
