export * from './DeviceService';
export * from './HostService';
export * from './MemoryService';
export * from './useDialogFocus';
