const transform = { '\\.(m?js|tsx?)$': ['babel-jest', { presets: ['babel-preset-expo'] }] };

const untranspiled = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  'lucide-react-native',
];

const onPhone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/{screens,phone}/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/test/screens/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!${untranspiled.join('|')})`],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/(screens|phone)/'],
      transform,
    },
    {
      displayName: 'phone-intl',
      testMatch: ['<rootDir>/test/{domain,documents}/**/*.test.ts'],
      setupFiles: ['<rootDir>/test/support/phoneIntl.js'],
      transform,
    },
    onPhone('ios'),
    onPhone('android'),
  ],
};
