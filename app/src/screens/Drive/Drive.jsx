import { View } from '@satoshi-ltd/nano-design';
import PropTypes from 'prop-types';
import { useCallback } from 'react';

import { Facts } from './components/Facts';
import { Status } from './components/Status';
import { Awaited, Heading, Row, Screen } from '../../components';
import { useApp, useDialogs, useToast, useWatchedLoad } from '../../contexts';
import { GLYPHS, WORDS } from '../../modules';

export const Drive = ({ navigation, route }) => {
  const { connectorId: id } = route.params;
  const { client } = useApp();
  const { confirm } = useDialogs();
  const { toast, toastError } = useToast();
  const watched = useWatchedLoad(useCallback(() => client.getConnector({ id }), [client, id]));

  const handleSync = (deletions) => client.syncConnector({ deletions, id }).then(watched.reload, toastError);

  const handleReconnect = () => navigation.navigate('DriveSetup', { connectorId: id });

  const handleDisconnect = async () => {
    if (!(await confirm({ ...WORDS.drives.disconnectQuestion, danger: true }))) return;
    await client.deleteConnector({ id });
    navigation.popTo('Integrations');
    toast(WORDS.drives.disconnected);
  };

  return (
    <Screen>
      <Awaited load={watched}>
        {(connector) => (
          <>
            <Heading level={1}>{WORDS.drives.named(WORDS.drives.kinds[connector.provider])}</Heading>
            <View gap>
              <Status connector={connector} onReconnect={handleReconnect} onSync={handleSync} />
              <Facts connector={connector} />
            </View>

            <Heading level={3}>{WORDS.drives.manage}</Heading>
            {connector.status === 'disconnected' ? (
              <Row icon={GLYPHS.syncing} onPress={() => handleSync()} ruled tile title={WORDS.retry} />
            ) : (
              <Row icon={GLYPHS.key} onPress={handleReconnect} ruled tile title={WORDS.drives.reconnect} />
            )}
            <Row
              danger
              icon={GLYPHS.close}
              onPress={() => handleDisconnect().catch(toastError)}
              tile
              title={WORDS.drives.disconnect}
            />
          </>
        )}
      </Awaited>
    </Screen>
  );
};

Drive.propTypes = { navigation: PropTypes.object.isRequired, route: PropTypes.object.isRequired };
