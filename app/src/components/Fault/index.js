export * from './Fault';
