// Builds the web app into app/dist, or into the folder given as the argument.
import { cp, mkdir, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

import { generateSW } from 'workbox-build';

import { APP_FOLDER, expoExport } from './expo.mjs';

const BASE = '/app';
const COMPRESSIBLE = /\.(css|html|js|json|ttf)$/;
const LARGEST_FILE_BYTES = 8 * 1024 * 1024;
// Above 9, Brotli takes ten times as long for a few per cent.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

const precompress = async (file) => {
  const bytes = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, BROTLI));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes));
};

const target = path.resolve(APP_FOLDER, process.argv[2] ?? 'dist');

// Expo exports only inside the project, and a failed build must not replace a working one.
await mkdir(path.join(APP_FOLDER, 'build'), { recursive: true });
const staging = await mkdtemp(path.join(APP_FOLDER, 'build', 'web-'));

try {
  expoExport(['--platform', 'web', '--output-dir', staging], { MDVAULT_WEB_BASE: BASE });

  await generateSW({
    clientsClaim: true,
    globDirectory: staging,
    globIgnores: ['metadata.json'],
    globPatterns: ['**/*'],
    inlineWorkboxRuntime: true,
    maximumFileSizeToCacheInBytes: LARGEST_FILE_BYTES,
    navigateFallback: `${BASE}/index.html`,
    sourcemap: false,
    swDest: path.join(staging, 'sw.js'),
  });

  const files = (await readdir(staging, { recursive: true })).filter((file) => COMPRESSIBLE.test(file));
  await Promise.all(files.map((file) => precompress(path.join(staging, file))));

  await rm(target, { force: true, recursive: true });
  await cp(staging, target, { recursive: true });
} finally {
  await rm(staging, { force: true, recursive: true });
}
