export * from './fonts';
export * from './themes';
