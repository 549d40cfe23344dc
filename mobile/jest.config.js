const path = require('node:path');

function createProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const babelOptions = {
    configFile: path.join(__dirname, 'babel.config.js'),
    caller: { name: 'metro', bundler: 'metro', platform },
  };
  return {
    ...preset,
    displayName: platform,
    rootDir: path.join(__dirname, '..'),
    roots: ['<rootDir>/test/app'],
    testMatch: ['**/*.test.ts?(x)'],
    transform: {
      // Babel is many times slower than esbuild. React Native's own packages need it, and it
      // changes the behaviour of marked's regular expressions, which tests must see.
      '/node_modules/(react-native|@react-native[^/]*|marked)/.*\\.js$': [
        'babel-jest',
        babelOptions,
      ],
      ...preset.transform,
      '\\.[jt]sx?$': [require.resolve('./jestTransformer'), { platform }],
    },
    transformIgnorePatterns: [
      '/node_modules/(?!(@?react-native|@react-navigation|@?expo|@noble|marked))',
    ],
    moduleNameMapper: { ...preset.moduleNameMapper, '^@/(.*)$': '<rootDir>/mobile/$1' },
    setupFilesAfterEnv: ['<rootDir>/test/support/app/setup.js'],
    clearMocks: true,
  };
}

module.exports = {
  projects: ['android', 'ios'].map(createProject),
  maxWorkers: 2,
  testTimeout: 180_000,
};
