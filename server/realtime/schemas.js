import { boolean, integer, object, string } from '../schemas.js';

const seq = { type: 'integer', minimum: 0, maximum: Number.MAX_SAFE_INTEGER };

/** Where a device is in a note's history. A device that holds nothing sends none of it. */
export const Position = { seq, branch: { type: 'string', pattern: '^\\w{1,64}$' }, stateVector: string };

export const LiveState = object({
  epoch: string,
  seq,
  branch: string,
  reset: boolean,
  update: string,
  etag: string,
  checksum: integer,
  role: { type: 'string', enum: ['owner', 'edit', 'view'] },
});
