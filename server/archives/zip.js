import { isUtf8 } from 'node:buffer';
import { readSync } from 'node:fs';
import { promisify } from 'node:util';
import { crc32, inflateRawSync } from 'node:zlib';

import yauzl from 'yauzl';

import { VaultError } from '../../core/errors.js';
import { LIMITS } from '../../core/limits.js';
import { tooLarge } from '../errors.js';

const UTF8_NAME = 0x800;
const [STORED, DEFLATED] = [0, 8];
const [FILE_TYPE, SYMBOLIC_LINK] = [0o170000, 0o120000];

const readLocalHeader = promisify(yauzl.ZipFile.prototype.readLocalFileHeader);

const broken = (cause) => new VaultError(400, 'broken_zip', `This is not a readable zip file: ${cause}`);
const unreadable = (message) => new VaultError(422, 'unreadable_entry', message);

/** The file was written a moment ago, so a blocking read is far cheaper than a trip through the thread pool. */
class Reader extends yauzl.RandomAccessReader {
  constructor(fd) {
    super();
    this.fd = fd;
  }

  read(buffer, offset, length, position, callback) {
    const count = readSync(this.fd, buffer, offset, length, position);
    process.nextTick(callback, null, count);
  }
}

// Finder writes UTF-8 names without the flag that says so.
const pathOf = ({ generalPurposeBitFlag: flags, fileNameRaw, extraFields }) =>
  yauzl.getFileNameLowLevel(isUtf8(fileNameRaw) ? flags | UTF8_NAME : flags, fileNameRaw, extraFields, false);

const unpack = async (zip, fd, entry) => {
  const { compressionMethod, compressedSize, uncompressedSize } = entry;
  if (entry.isEncrypted()) throw unreadable('It is protected by a password.');
  if (((entry.externalFileAttributes >>> 16) & FILE_TYPE) === SYMBOLIC_LINK) throw unreadable('It is a symbolic link.');
  if (![STORED, DEFLATED].includes(compressionMethod)) throw unreadable('It is packed by a method other than Deflate.');
  try {
    const { fileDataStart } = await readLocalHeader.call(zip, entry, { minimal: true });
    // Packed data is never much longer than unpacked, whose length has been checked against the limits.
    const packed = Buffer.alloc(Math.min(compressedSize, 2 * uncompressedSize + 1024));
    readSync(fd, packed, 0, packed.length, fileDataStart);
    const room = { maxOutputLength: uncompressedSize + 1, chunkSize: uncompressedSize + 64 };
    const bytes = compressionMethod === STORED ? packed : inflateRawSync(packed, room);
    if (bytes.length !== uncompressedSize || crc32(bytes) !== entry.crc32) throw new Error('wrong checksum');
    return bytes;
  } catch (error) {
    throw unreadable(`It is damaged: ${error.message}.`);
  }
};

const listEntries = (zip) =>
  new Promise((resolve, reject) => {
    const entries = [];
    zip.on('entry', (entry) => {
      entries.push(entry);
      zip.readEntry();
    });
    zip.on('end', () => resolve(entries)).on('error', reject);
    zip.readEntry();
  });

/**
 * Lists a zip, refusing one past the import limits before anything is unpacked.
 * @returns {Promise<{ path: string, size: number, updatedAt: string, read: () => Promise<Buffer> }[]>}
 */
export const readZip = async (fd, size) => {
  const refuse = (error) => {
    throw broken(error.message);
  };
  const options = { decodeStrings: false, validateEntrySizes: false, autoClose: false, lazyEntries: true };
  const zip = await promisify(yauzl.fromRandomAccessReader)(new Reader(fd), size, options).catch(refuse);
  if (zip.entryCount > LIMITS.importEntries) {
    throw new VaultError(413, 'too_large', `A zip may hold at most ${LIMITS.importEntries} entries.`);
  }
  const entries = await listEntries(zip).catch(refuse);
  if (entries.reduce((sum, entry) => sum + entry.uncompressedSize, 0) > LIMITS.importBytes) {
    throw tooLarge('An unpacked zip', LIMITS.importBytes);
  }
  return entries.map((entry) => ({
    path: pathOf(entry),
    size: entry.uncompressedSize,
    updatedAt: entry.getLastModDate({ timezone: 'UTC' }).toISOString(),
    read: () => unpack(zip, fd, entry),
  }));
};
