// Runs before the install scripts of our dependencies. On Linux, onnxruntime-node's script downloads hundreds of
// megabytes of GPU libraries from outside the npm registry, and fails the whole install where it cannot. Its switch is
// an environment variable, which a package cannot set for those who install it. But it fetches nothing when the files
// exist, and the model runs on the CPU and never opens them, so empty ones stand in.
import { existsSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

const GPU_LIBRARIES = ['cuda', 'shared', 'tensorrt'].map((name) => `libonnxruntime_providers_${name}.so`);

const folders = createRequire(import.meta.url)
  .resolve.paths('onnxruntime-node')
  .map((modules) => join(modules, 'onnxruntime-node/bin/napi-v6/linux/x64'));
const folder = folders.find(existsSync);

// Whoever sets the variable has made their own choice.
if (folder && !process.env.ONNXRUNTIME_NODE_INSTALL) {
  for (const name of GPU_LIBRARIES) writeFileSync(join(folder, name), '', { flag: 'a' });
}
