export * from './entries';
export * from './format';
export * from './glyphs';
export * from './messageOf';
export * from './places';
export * from './serverAddress';
export * from './syncNews';
export * from './wording';
