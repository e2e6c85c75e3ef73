import PropTypes from 'prop-types';

import { Browser } from './components/Browser';
import { style } from './Vault.style';
import { EmptyState, IconButton, LoadingState, Screen, SyncBanner } from '../../components';
import { useNoteActions, useReplica, useTask, useVaultSummary } from '../../contexts';
import { GLYPHS, WORDS } from '../../modules';

export const Vault = ({ route }) => {
  const { tag, vaultId } = route.params;
  const { createNote, showVaultMenu } = useNoteActions(vaultId);
  const create = useTask(createNote);
  const ready = useReplica(({ status }) => status.ready);
  const summary = useVaultSummary(vaultId);

  if (!summary) {
    return (
      <Screen>
        <SyncBanner />
        {ready ? (
          <EmptyState caption={WORDS.vaults.missingCaption} icon={GLYPHS.vault} title={WORDS.vaults.missingTitle} />
        ) : (
          <LoadingState />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      actions={<IconButton icon={GLYPHS.more} label={WORDS.moreAbout(summary.name)} onPress={showVaultMenu} />}
      floating={
        <IconButton icon={GLYPHS.newNote} label={WORDS.notes.newNote} onPress={create.run} variant="floating" />
      }
      scroll={false}
      title={summary.name}
      wide
    >
      <SyncBanner style={style.gutter} />
      <Browser downloading={summary.state === 'downloading'} tag={tag} vaultId={vaultId} />
    </Screen>
  );
};

Vault.propTypes = { route: PropTypes.object.isRequired };
