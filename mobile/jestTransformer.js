const { transformSync } = require('esbuild');
const path = require('node:path');

const loaders = { '.js': 'jsx', '.ts': 'ts', '.tsx': 'tsx' };

/** A Jest transformer for TypeScript and JSX. Unlike babel-jest, it does not hoist `jest.mock`. */
module.exports = {
  process: (source, sourcePath, { transformerConfig }) =>
    transformSync(source, {
      sourcefile: sourcePath,
      loader: loaders[path.extname(sourcePath)],
      format: 'cjs',
      jsx: 'automatic',
      sourcemap: true,
      define: { 'process.env.EXPO_OS': JSON.stringify(transformerConfig.platform) },
    }),
};
