import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useCallback } from 'react';

import { AccessForm } from './AccessForm';
import { Awaited, Heading, Screen } from '../../../components';
import { useApp, useLoad } from '../../../contexts';
import { WORDS } from '../../../modules';
import { credentialsOf, draftOf } from '../modules/credentials';

export const Reconnect = ({ id }) => {
  const navigation = useNavigation();
  const { client } = useApp();
  const found = useLoad(useCallback(() => client.getConnector({ id }), [client, id]));

  const handleSubmit = async (draft, markSaved) => {
    await client.updateConnector({ credentials: credentialsOf(draft), id });
    markSaved();
    navigation.popTo('Drive', { connectorId: id });
  };

  return (
    <Screen>
      <Heading level={1}>{WORDS.drives.reconnect}</Heading>
      <Awaited load={found}>
        {(connector) => <AccessForm connected draft={draftOf(connector)} onSubmit={handleSubmit} />}
      </Awaited>
    </Screen>
  );
};

Reconnect.propTypes = { id: PropTypes.string.isRequired };
