// The screens that a launch needs. App.routes.js loads the others when they are first opened.
export * from './Confirm';
export * from './Menu';
export * from './Prompt';
export * from './SignIn';
export * from './Vault';
export * from './Vaults';
