// Expected dates and times in tests are in this zone.
process.env.TZ = 'Europe/London';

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
};
