// Expected dates and times in tests are in this zone.
process.env.TZ = 'Europe/London';

// With this flag, which workers inherit, `logHeapUsage` collects garbage after each file. A worker's
// heap otherwise reaches 1 GB, and releasing that exceeds the 500 ms that Jest allows for its exit.
process.env.NODE_OPTIONS = `--expose-gc ${process.env.NODE_OPTIONS ?? ''}`;

const transformedPackages = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'circle-flags',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/tests'],
    testMatch: ['**/*.test.ts?(x)'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
    transformIgnorePatterns: [`/node_modules/(?!(${transformedPackages.join('|')}))`],
  };
}

module.exports = {
  projects: [
    createProject('ios'),
    // lib/ imports nothing from React Native, so its tests run under one preset.
    { ...createProject('android'), testPathIgnorePatterns: ['<rootDir>/tests/lib/'] },
  ],
  // With a cold cache, the first test of a file also transforms the modules that load lazily.
  testTimeout: 120_000,
  logHeapUsage: true,
};
