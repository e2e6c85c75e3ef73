const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  moduleNameMapper: {
    '^@satoshi-ltd/nano-design$': '<rootDir>/../node_modules/@satoshi-ltd/nano-design/src/index.js',
    '^markdown-vault/((?:core|sdk)(?:/.+)?)$': '<rootDir>/../$1',
  },
  setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
  testMatch: ['<rootDir>/src/**/__tests__/**/*.test.{js,jsx}'],
  testTimeout: 60_000,
  transform: { '\\.m?jsx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform } }] },
  // Many packages ship only ES modules or JSX, so everything but the test tools is transformed.
  transformIgnorePatterns: ['/node_modules/(@babel|@jest|jest-(?!expo)|react/|react-test-renderer/|scheduler/)'],
});

module.exports = { projects: [project('ios'), project('android')] };
