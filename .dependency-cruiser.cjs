const TEST_FILE = '\\.test\\.tsx?$';
const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    forbid(
      'production-imports-no-tooling',
      { path: '^(core|server|mobile)/', pathNot: TEST_FILE },
      { path: '^(dev|test|bench|scripts)/' },
    ),
    forbid('core-imports-no-workspace', { path: '^core/' }, { path: '^(server|mobile)/' }),
    forbid('app-imports-no-server', { path: '^mobile/' }, { path: '^server/' }),
    forbid('server-imports-no-app', { path: '^server/' }, { path: '^mobile/' }),
    forbid(
      'platform-imports-no-module',
      { path: '^server/src/(platform|ports|adapters)/', pathNot: TEST_FILE },
      { path: '^server/src/modules/' },
    ),
    forbid(
      'only-entries-import-adapters',
      { path: '^server/src/', pathNot: ['^server/src/(main\\.ts|adapters/)', TEST_FILE] },
      { path: '^server/src/adapters/' },
    ),
    forbid(
      'only-entries-import-transports',
      { path: '^mobile/', pathNot: '^mobile/(index\\.ts|transports/)' },
      { path: '^mobile/transports/' },
    ),
    forbid(
      'ui-kit-imports-no-feature',
      { path: '^mobile/components/ui/' },
      { path: '^mobile/components/(?!ui/)' },
    ),
    forbid(
      'screens-request-through-hooks',
      { path: '^mobile/(app|components)/', pathNot: TEST_FILE },
      { path: '^mobile/lib/api/client' },
    ),
  ],
  options: {
    exclude: '(^|/)(node_modules|dist|public|\\.expo)/',
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.lint.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
