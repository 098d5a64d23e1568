/** Published as ES modules or as source, which Jest must transform. Each is a name's beginning. */
const untransformedPackages = [
  '@exodus/bytes',
  'kysely',
  'p-limit',
  'yocto-queue',
  'uuid',
  ...['pdfkit', 'fontkit', 'brotli', 'dfa', 'restructure', 'unicode-', 'linebreak', 'png-js'],
  'react-native',
  '@react-native',
  '@react-navigation',
  '@rneui',
  'burnt',
  'lucide-react-native',
  'mobx',
  'nanoid',
  'nitro-core',
  'standard-navigation',
];

const shared = {
  testEnvironment: '<rootDir>/test/support/sqliteEnvironment.js',
  transformIgnorePatterns: [`/node_modules/(?!${untransformedPackages.join('|')})`],
};

/** Picks the builds of libraries that Metro picks, not those for Node. */
const phoneBuilds = {
  testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
  transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
};

const reportTests = ['<rootDir>/test/formats/report/', '<rootDir>/test/actions/report'];

/** The phone adapters over their libraries' real JavaScript, with only native modules faked. */
const phone = system => ({
  ...shared,
  ...phoneBuilds,
  displayName: system,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: system, platforms: [system, 'native'] },
  setupFilesAfterEnv: ['<rootDir>/test/native/fakes/install.js'],
  testMatch: ['<rootDir>/test/native/*.test.js'],
});

module.exports = {
  testTimeout: 180_000,
  projects: [
    {
      ...shared,
      displayName: 'logic',
      testMatch: ['<rootDir>/test/**/*.test.js'],
      testPathIgnorePatterns: ['<rootDir>/test/native/', ...reportTests],
    },
    {
      ...shared,
      ...phoneBuilds,
      displayName: 'report',
      testMatch: reportTests.map(start => `${start}*.test.js`),
    },
    phone('ios'),
    phone('android'),
  ],
};
