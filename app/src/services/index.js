export * from './DeviceService';
export * from './FileService';
export * from './HostService';
export * from './MemoryService';
export * from './ProviderService';
export * from './rescue';
export * from './ServerService';
export * from './useDialogFocus';
