const expoPreset = require('jest-expo/jest-preset');

// Neither UTC nor the accounts' time zone, so a calculation in the device's zone fails its test.
process.env.TZ = 'Asia/Tokyo';

const roots = ['<rootDir>/src', '<rootDir>/dev'];
const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' };

const UNTRANSPILED_PACKAGES = ['moti', '@shopify/flash-list', '@gorhom', 'uniwind'];
const [nodeModulesPattern, ...otherIgnorePatterns] = expoPreset.transformIgnorePatterns;

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots,
    testMatch: ['**/*.test.tsx', '<rootDir>/src/services/**/*.test.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/set-up-native-mocks.tsx'],
    transformIgnorePatterns: [
      nodeModulesPattern.replace('(?!(', `(?!(${UNTRANSPILED_PACKAGES.join('|')}|`),
      ...otherIgnorePatterns,
    ],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/load-theme-variables.ts',
      '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      ...moduleNameMapper,
    },
  };
}

module.exports = {
  // The first screen test of a file transforms the whole app.
  testTimeout: 300_000,
  // Each screen test file loads the whole app. A limit also keeps a two-core machine from running every file in one process.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      roots,
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/src/services/'],
      moduleNameMapper,
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
