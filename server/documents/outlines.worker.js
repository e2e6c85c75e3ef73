import { outlineNote } from '../../core/markdown/outline.js';

/** The outline of each note's bytes, as JSON. */
export default (bodies) =>
  bodies.map(({ buffer, byteOffset, length }) =>
    JSON.stringify(outlineNote(Buffer.from(buffer, byteOffset, length).toString())),
  );
