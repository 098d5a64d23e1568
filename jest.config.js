const esModulePackages = ['kysely', 'p-limit', 'yocto-queue', 'uuid'];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: '<rootDir>/test/support/sqliteEnvironment.js',
      testMatch: ['<rootDir>/test/**/*.test.js'],
      testPathIgnorePatterns: ['<rootDir>/test/native/'],
      transformIgnorePatterns: [`/node_modules/(?!(${esModulePackages.join('|')})/)`],
    },
  ],
};
