export * from './DeviceService';
export * from './FileService';
export * from './HostService';
export * from './MemoryService';
export * from './ServerService';
export * from './useDialogFocus';
