export * from './fonts';
export * from './people';
export * from './textSize';
export * from './themes';
