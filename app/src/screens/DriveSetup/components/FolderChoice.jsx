import { useNavigation } from '@react-navigation/native';
import { View } from '@satoshi-ltd/nano-design';
import { folderOf } from 'markdown-vault/core/paths.js';
import PropTypes from 'prop-types';
import { useState } from 'react';

import { Button, Heading, List, LoadingState, Row, Screen, Text } from '../../../components';
import { useApp, useDiscardGuard, useTask, useToast, useVaultChoice } from '../../../contexts';
import { GLYPHS, WORDS } from '../../../modules';
import { style } from '../DriveSetup.style';
import { credentialsOf, fieldsOf } from '../modules/credentials';

/** Browses a drive from its `first` listing, and connects the open folder to a vault. */
export const FolderChoice = ({ draft, first, onChangeDrive, vaults }) => {
  const navigation = useNavigation();
  const { client } = useApp();
  const { toastError } = useToast();
  const chooseVault = useVaultChoice();
  const markSaved = useDiscardGuard(true);
  const [{ folder, folders }, setListing] = useState(first);
  // A whole vault is about to be copied to the drive, so one of several is never assumed.
  const [vault, setVault] = useState(vaults.length === 1 ? vaults[0] : undefined);

  const { hostKey } = first;
  const access = { credentials: credentialsOf(draft), hostKey, provider: draft.provider };
  const folderName = folder || WORDS.drives.top;

  const browse = useTask((next) => client.browseDrive({ ...access, folder: next }).then(setListing, toastError));

  const connect = useTask(() =>
    client.createConnector({ ...access, remoteFolderId: folder, vaultId: vault.id }).then(({ id }) => {
      markSaved();
      navigation.replace('Drive', { connectorId: id });
    }, toastError),
  );

  const handleVault = () => chooseVault(vaults, setVault);

  const header = (
    <>
      <Heading level={1}>{WORDS.drives.next}</Heading>
      <Row
        accessibilityHint={WORDS.drives.changeDrive}
        caption={hostKey ? `${WORDS.drives.hostKey} ${hostKey}` : WORDS.drives.kinds[draft.provider]}
        icon={GLYPHS[draft.provider]}
        onPress={onChangeDrive}
        ruled
        tile
        title={draft[fieldsOf(draft)[0]]}
      />
      <Row
        caption={vault?.name ?? WORDS.drives.noVaultChosen}
        icon={GLYPHS.vault}
        onPress={handleVault}
        tile
        title={WORDS.drives.vault}
      />
      <Heading>{folderName}</Heading>
      {folder !== '' && !browse.busy && (
        <Row icon={GLYPHS.folderUp} onPress={() => browse.run(folderOf(folder))} title={WORDS.drives.up} />
      )}
    </>
  );

  const footer = (
    <View style={style.footer}>
      {vault && (
        <Text center color="muted" lines={4} size="caption">
          {WORDS.drives.plan(folderName, vault.name)}
        </Text>
      )}
      <Button busy={connect.busy} disabled={browse.busy} onPress={vault ? connect.run : handleVault}>
        {vault ? WORDS.drives.start : WORDS.drives.chooseVault}
      </Button>
    </View>
  );

  return (
    <Screen footer={footer} scroll={false}>
      <List
        data={browse.busy ? [] : folders}
        ListEmptyComponent={
          browse.busy ? (
            <LoadingState />
          ) : (
            <Text color="muted" style={style.noFolders}>
              {WORDS.drives.noFolders}
            </Text>
          )
        }
        ListHeaderComponent={header}
        ListHeaderComponentStyle={style.header}
        renderItem={({ item }) => <Row icon={GLYPHS.folder} onPress={() => browse.run(item.id)} title={item.name} />}
      />
    </Screen>
  );
};

FolderChoice.propTypes = {
  draft: PropTypes.object.isRequired,
  first: PropTypes.object.isRequired,
  onChangeDrive: PropTypes.func.isRequired,
  vaults: PropTypes.array.isRequired,
};
