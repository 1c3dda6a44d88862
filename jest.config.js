// Neither UTC nor the accounts' time zone, so a calculation in the device's zone fails its test.
process.env.TZ = 'Asia/Tokyo';

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' };

module.exports = {
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      roots: ['<rootDir>/src', '<rootDir>/dev'],
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/src/services/'],
      moduleNameMapper,
    },
  ],
};
