import { CopyRow, Credentials, Heading, Screen, Text } from '../../components';
import { useApp } from '../../contexts';
import { GLYPHS, WORDS } from '../../modules';

export const Tokens = () => {
  const { client } = useApp();

  return (
    <Screen>
      <Heading level={1}>{WORDS.tokens.title}</Heading>
      <Text color="muted">{WORDS.tokens.intro}</Text>

      <Heading level={3}>{WORDS.signIn.server}</Heading>
      <CopyRow icon={GLYPHS.server} title={WORDS.signIn.address} value={client.url} />

      <Credentials
        create={client.createToken}
        list={client.listTokens}
        revoke={client.revokeToken}
        words={WORDS.tokens.list}
      />
    </Screen>
  );
};
