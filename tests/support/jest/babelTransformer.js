const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const path = require('node:path');

const babelJest = require('babel-jest').default;

function getDigest(content) {
  return createHash('sha256').update(content).digest('hex');
}

const lockfileDigest = getDigest(readFileSync(require.resolve('../../../package-lock.json')));

/** babel-jest, except that every checkout of one lockfile shares the output for its packages. */
exports.createTransformer = (babelOptions) => {
  const transformer = babelJest.createTransformer(babelOptions);
  return {
    ...transformer,
    getCacheKey(sourceText, sourcePath, options) {
      const relativePath = path.relative(options.config.rootDir, sourcePath);
      if (!relativePath.startsWith('node_modules')) {
        return transformer.getCacheKey(sourceText, sourcePath, options);
      }
      return getDigest(JSON.stringify([lockfileDigest, babelOptions, relativePath, sourceText]));
    },
  };
};
