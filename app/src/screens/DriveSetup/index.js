export * from './DriveSetup';
