export * from './WebDav';
