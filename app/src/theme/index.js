export * from './fonts';
export * from './themes';
export * from './people';
