import { View } from '@satoshi-ltd/nano-design';
import { SHARED } from 'markdown-vault/sdk';
import PropTypes from 'prop-types';

import { AddVault } from './components/AddVault';
import { NoVaults } from './components/NoVaults';
import { ProOffer } from './components/ProOffer';
import { Shortcuts } from './components/Shortcuts';
import { VaultCard } from './components/VaultCard';
import { style } from './Vaults.style';
import { Heading, IconButton, Row, Screen, SyncBanner } from '../../components';
import { useApp, useNoteActions, useReplica } from '../../contexts';
import { GLYPHS, WORDS } from '../../modules';

export const Vaults = ({ navigation }) => {
  const { user } = useApp();
  const { createVault, showVaultMenu } = useNoteActions();
  const shared = useReplica((replica) => replica.shared);
  const vaults = useReplica((replica) => replica.vaults);

  const actions = (
    <>
      <IconButton icon={GLYPHS.add} label={WORDS.vaults.create} onPress={createVault} variant="primary" />
      <IconButton icon={GLYPHS.settings} label={WORDS.settings.title} onPress={() => navigation.navigate('Settings')} />
    </>
  );

  return (
    <Screen actions={actions} back={false}>
      {vaults.length + shared.length > 0 && <SyncBanner />}

      {vaults.length === 0 ? (
        <NoVaults onCreate={createVault} />
      ) : (
        <>
          <Shortcuts vaults={vaults} />
          <Heading>{WORDS.vaults.title}</Heading>
          <View style={style.grid}>
            {vaults.map((vault) => (
              <VaultCard
                key={vault.id}
                onMenu={() => showVaultMenu(vault.id)}
                onOpen={() => navigation.navigate('Vault', { vaultId: vault.id })}
                vault={vault}
              />
            ))}
            <AddVault onPress={createVault} />
          </View>
          {user.plan === 'free' && <ProOffer />}
        </>
      )}

      {shared.length > 0 && <Heading>{WORDS.vaults.shared}</Heading>}
      {shared.map(({ id, ownerName, role, title }) => (
        <Row
          caption={WORDS.vaults.sharedBy(ownerName, role)}
          icon={GLYPHS.shared}
          key={id}
          onPress={() => navigation.navigate('Editor', { noteId: id, vaultId: SHARED })}
          title={title}
        />
      ))}
    </Screen>
  );
};

Vaults.propTypes = { navigation: PropTypes.object.isRequired };
