import { expoExport } from './expo.mjs';

// Hermes's compiler ships for x64 only on Linux.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

expoExport(['--platform', 'ios', '--platform', 'android', '--output-dir', 'build/native', ...bytecode]);
