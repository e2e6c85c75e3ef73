import { useState } from 'react';

import { AccessForm } from './AccessForm';
import { FolderChoice } from './FolderChoice';
import { EmptyState, Heading, Screen } from '../../../components';
import { useApp, useServerVaults } from '../../../contexts';
import { GLYPHS, WORDS } from '../../../modules';
import { credentialsOf, draftOf } from '../modules/credentials';

/** Two steps: signing in to the drive, then choosing what to sync. Nothing is stored before the end. */
export const Connect = () => {
  const { client } = useApp();
  const vaults = useServerVaults();
  const [{ draft, listing }, setStep] = useState({ draft: draftOf() });

  const handleSubmit = async (typed) => {
    const access = { credentials: credentialsOf(typed), provider: typed.provider };
    setStep({ draft: typed, listing: await client.browseDrive({ ...access, folder: typed.folder.trim() }) });
  };

  if (listing)
    return <FolderChoice draft={draft} first={listing} onChangeDrive={() => setStep({ draft })} vaults={vaults} />;

  return (
    <Screen>
      <Heading level={1}>{WORDS.drives.connect}</Heading>
      {vaults.length > 0 ? (
        <AccessForm draft={draft} onSubmit={handleSubmit} />
      ) : (
        <EmptyState caption={WORDS.drives.noVaultCaption} icon={GLYPHS.vault} title={WORDS.drives.noVault} />
      )}
    </Screen>
  );
};
