export * from './FormButton';
export * from './FormField';
