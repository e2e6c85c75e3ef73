const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  moduleNameMapper: {
    '^@expo/vector-icons$': '<rootDir>/src/theme/iconFont.js',
    '^@satoshi-ltd/nano-design$': '<rootDir>/../node_modules/@satoshi-ltd/nano-design/src/index.js',
    '^lib0/webcrypto$': '<rootDir>/src/services/webcrypto.js',
    '^markdown-vault/((?:core|sdk)(?:/.+)?)$': '<rootDir>/../$1',
  },
  setupFilesAfterEnv: ['<rootDir>/jest/setup.js'],
  testMatch: ['<rootDir>/src/**/__tests__/**/*.test.{js,jsx}'],
  transform: { '\\.mjs$': ['babel-jest', { caller: { name: 'metro', bundler: 'jest', platform } }] },
  // Many packages ship only ES modules or JSX, so everything but the tools themselves is transformed.
  transformIgnorePatterns: ['/node_modules/(@babel|@jest|jest-(?!expo)|react/|react-test-renderer/|scheduler/)'],
});

module.exports = {
  globalSetup: '<rootDir>/jest/startServer.js',
  globalTeardown: '<rootDir>/jest/stopServer.js',
  projects: [project('ios'), project('android')],
  testTimeout: 120_000,
};
