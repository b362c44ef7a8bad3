/** Forbids each layer to import the layers before it. */
function createLayerRules(root, layers) {
  return layers.slice(1).map((layer, index) => ({
    name: `${root}-layer-order`,
    severity: 'error',
    from: { path: `^${root}/(${layer})[/.]` },
    to: { path: `^${root}/(${layers.slice(0, index + 1).join('|')})[/.]` },
  }));
}

module.exports = {
  forbidden: [
    { name: 'no-module-cycle', severity: 'error', from: {}, to: { circular: true } },
    {
      name: 'no-directory-cycle',
      severity: 'error',
      scope: 'folder',
      from: { path: '^(server/)?src/((features|core)/)?[^/]+$' },
      to: { circular: true, path: '^(server/)?src/((features|core)/)?[^/]+$' },
    },
    { name: 'no-unresolved-import', severity: 'error', from: {}, to: { couldNotResolve: true } },
    {
      name: 'no-development-code',
      severity: 'error',
      from: {},
      to: { path: '^(server/)?(dev|test|e2e)/' },
    },
    {
      name: 'app-imports-no-server-code',
      severity: 'error',
      from: { path: '^src/' },
      to: { path: '^server/' },
    },
    {
      name: 'server-features-are-independent',
      severity: 'error',
      from: { path: '^server/src/features/([^/]+)/' },
      to: { path: '^server/src/features/', pathNot: '^server/src/features/$1/' },
    },
    ...createLayerRules('src', [
      'App|useStartup',
      'navigation',
      'features',
      'components',
      'api',
      'store',
      'services',
      'theme|i18n',
    ]),
    ...createLayerRules('server/src', [
      'main|commands',
      'app|jobs|routes',
      'workflows',
      'features',
      'core',
      'platform',
    ]),
  ],
  options: {
    exclude: ['node_modules', '\\.test\\.tsx?$'],
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'types', 'default'],
      mainFields: ['main', 'types'],
    },
  },
};
