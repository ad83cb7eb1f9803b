const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'lucide-react-native',
  '@shopify/flash-list',
];

// Workers inherit the variable; screens format instants in the phone's time zone.
process.env.TZ = 'Europe/Paris';
// test/setup.ts checks the last screen of each test before it unmounts it.
process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';

function createProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [, babelOptions] = preset.transform['\\.[jt]sx?$'];
  const babelTransform = ['babel-jest', { ...babelOptions, presets: ['babel-preset-expo'] }];
  return {
    ...preset,
    displayName: platform,
    rootDir: __dirname,
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    testEnvironment: '<rootDir>/test/server-environment.cjs',
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transform: {
      ...preset.transform,
      '\\.[jt]sx?$': babelTransform,
      'lucide-react-native/.*\\.mjs$': babelTransform,
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 120_000,
  maxWorkers: '100%',
  workerIdleMemoryLimit: '2GB',
};
