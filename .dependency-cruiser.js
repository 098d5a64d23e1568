/** Top to bottom. A layer may import any layer below it, and none beside or above it. */
const layers = [['screens'], ['stores'], ['actions'], ['db', 'formats'], ['ports'], ['domain']];

const deviceLibraries = [
  'burnt',
  'react-native-(blob-util|get-random-values|image-picker|localize|nitro-.+)',
  'react-native-(notify-kit|permissions|share|zip-archive)',
  '@react-native-community/(datetimepicker|image-editor)',
  '@react-native-documents/picker',
];

const inSource = folders => `^src/(${folders.join('|')})/`;
const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

const layerRules = layers.flatMap((layer, depth) =>
  layer.map(folder => {
    const barred = [...layers.slice(0, depth + 1).flat(), 'native', ...(depth > 0 ? ['ui'] : [])];
    return forbid(
      `${folder}-imports-downward`,
      { path: inSource([folder]) },
      { path: inSource(barred.filter(other => other !== folder)) },
    );
  }),
);

module.exports = {
  forbidden: [
    ...layerRules,
    forbid(
      'ui-and-adapters-know-no-features',
      { path: inSource(['ui', 'native']) },
      { path: inSource(['screens', 'stores', 'actions', 'db']) },
    ),
    forbid(
      'only-entries-import-native',
      { pathNot: ['^index\\.js$', '^dev/phone/', inSource(['native'])] },
      { path: inSource(['native']) },
    ),
    forbid(
      'only-native-imports-device-libraries',
      { pathNot: inSource(['native']) },
      { path: `^node_modules/(${deviceLibraries.join('|')})/` },
    ),
    forbid(
      'release-stands-alone',
      { path: '^(src/|index\\.js$)' },
      { path: '^(dev|test|e2e|bench|scripts)/' },
    ),
    forbid('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['react-native', 'import', 'require', 'default'],
    },
  },
};
