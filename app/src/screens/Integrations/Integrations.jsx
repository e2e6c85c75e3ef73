import PropTypes from 'prop-types';
import { useCallback } from 'react';

import { Standing } from './components/Standing';
import { Awaited, Heading, Row, Screen } from '../../components';
import { useApp, useServerVaults, useWatchedLoad } from '../../contexts';
import { GLYPHS, WORDS } from '../../modules';

export const Integrations = ({ navigation }) => {
  const { client } = useApp();
  const vaults = useServerVaults();
  const connected = useWatchedLoad(
    useCallback(() => Promise.all([client.listConnectors(), client.listWebhooks()]), [client]),
  );

  const goTo = (route, params) => () => navigation.navigate(route, params);

  const renderDrive = (connector) => {
    const { id, provider, remoteFolderId, status, vaultId } = connector;

    return (
      <Row
        caption={`${WORDS.drives.kinds[provider]} · ${remoteFolderId || WORDS.drives.top}`}
        icon={GLYPHS[provider]}
        key={id}
        onPress={goTo('Drive', { connectorId: id })}
        ruled
        tile
        title={vaults.find((vault) => vault.id === vaultId)?.name}
      >
        <Standing troubled={status === 'error' || status === 'disconnected'}>
          {WORDS.drives.status[status](connector)}
        </Standing>
      </Row>
    );
  };

  const renderWebhook = (webhook) => (
    <Row
      caption={WORDS.webhooks.eventList(webhook.events)}
      icon={GLYPHS.webhook}
      key={webhook.id}
      onPress={goTo('Webhook', { webhookId: webhook.id })}
      ruled
      tile
      title={new URL(webhook.url).host}
    >
      <Standing troubled={webhook.failures > 0}>{WORDS.webhooks.status(webhook)}</Standing>
    </Row>
  );

  return (
    <Screen>
      <Heading level={1}>{WORDS.integrations.title}</Heading>

      <Heading level={3}>{WORDS.integrations.access}</Heading>
      <Row
        caption={WORDS.webdav.summary}
        icon={GLYPHS.webdav}
        onPress={goTo('WebDav')}
        ruled
        tile
        title={WORDS.webdav.title}
      />
      <Row
        caption={WORDS.tokens.summary}
        icon={GLYPHS.token}
        onPress={goTo('Tokens')}
        tile
        title={WORDS.tokens.title}
      />

      <Awaited load={connected}>
        {([connectors, webhooks]) => (
          <>
            <Heading level={3}>{WORDS.drives.title}</Heading>
            {connectors.map(renderDrive)}
            <Row
              caption={WORDS.drives.summary}
              icon={GLYPHS.add}
              onPress={goTo('DriveSetup')}
              tile
              title={WORDS.drives.connect}
            />

            <Heading level={3}>{WORDS.webhooks.title}</Heading>
            {webhooks.map(renderWebhook)}
            <Row
              caption={WORDS.webhooks.summary}
              icon={GLYPHS.add}
              onPress={goTo('WebhookSetup')}
              tile
              title={WORDS.webhooks.add}
            />
          </>
        )}
      </Awaited>
    </Screen>
  );
};

Integrations.propTypes = { navigation: PropTypes.object.isRequired };
