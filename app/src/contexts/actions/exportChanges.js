import { saveZip } from './modules/saveZip';
import { WORDS } from '../../modules';

/** Exports the texts of unsent changes: those with `ids`, or all of them. */
export const exportChanges = async (tools, ids) => {
  const changes = await tools.replica.exportChanges(ids);

  await saveZip(
    tools,
    WORDS.exporting.changesFile,
    changes.map((change) => ({ ...change, kind: 'note' })),
  );
};
