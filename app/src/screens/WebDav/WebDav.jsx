import { CopyRow, Credentials, Heading, Screen, Text } from '../../components';
import { useApp, useServerVaults } from '../../contexts';
import { GLYPHS, WORDS } from '../../modules';

export const WebDav = () => {
  const { client, user } = useApp();
  const vaults = useServerVaults();

  return (
    <Screen>
      <Heading level={1}>{WORDS.webdav.title}</Heading>
      <Text color="muted">{WORDS.webdav.intro}</Text>

      <Heading level={3}>{WORDS.webdav.addresses}</Heading>
      {vaults.length === 0 && <Text color="muted">{WORDS.webdav.noVault}</Text>}
      {vaults.map(({ id, name }, index) => (
        <CopyRow
          icon={GLYPHS.vault}
          key={id}
          name={WORDS.webdav.addressOf(name)}
          ruled={index < vaults.length - 1}
          title={name}
          value={`${client.url}/dav/${id}/`}
        />
      ))}

      <Heading level={3}>{WORDS.webdav.signIn}</Heading>
      <CopyRow icon={GLYPHS.account} title={WORDS.webdav.userName} value={user.email} />

      <Credentials
        create={client.createAppPassword}
        list={client.listAppPasswords}
        revoke={client.revokeAppPassword}
        words={WORDS.webdav.passwords}
      />
    </Screen>
  );
};
