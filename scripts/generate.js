import { writeFileSync } from 'node:fs';

import { generateSdk } from './sdk/files.js';

for (const { filepath, text } of await generateSdk()) writeFileSync(filepath, text);
