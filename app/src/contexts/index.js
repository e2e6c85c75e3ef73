export * from './app';
export * from './dialogs';
export * from './notices';
export * from './useLoad';
export * from './useTask';
export * from './useWide';
