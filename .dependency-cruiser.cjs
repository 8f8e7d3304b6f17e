const APP = '^apps/mobile/src/'

/** Each layer of the app, with the folders that it must not import. */
const LAYERS = {
  'screens': 'navigation|providers',
  'components': 'navigation|providers|screens',
  'hooks': 'navigation|providers|screens|components',
  'stores': 'navigation|providers|screens|components|hooks',
  '(db|api|lib|config)': 'navigation|providers|screens|components|hooks|stores',
}

module.exports = {
  forbidden: [
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    ...Object.entries(LAYERS).map(([layer, above]) => ({
      name: 'imports-run-one-way',
      severity: 'error',
      from: { path: `${APP}${layer}/` },
      to: { path: `${APP}(${above})/` },
    })),
    {
      name: 'core-stays-pure',
      severity: 'error',
      from: { path: '^packages/core/' },
      to: { pathNot: '^packages/core/|node_modules/(zod|date-fns|fuse\\.js|unicode-segmenter)/' },
    },
    { name: 'content-knows-no-app', severity: 'error', from: { path: '^packages/' }, to: { path: '^apps/' } },
    {
      name: 'app-bundles-no-backend',
      severity: 'error',
      from: { path: APP },
      to: { path: '^(apps/server|packages/content)/' },
    },
  ],
  options: {
    exclude: '\\.test\\.tsx?$|/testing/',
    doNotFollow: 'node_modules',
    tsConfig: { fileName: 'tsconfig.imports.json' },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
}
