import PropTypes from 'prop-types';

import { useSignOut } from './hooks/useSignOut';
import { Heading, Row, Screen, Segments } from '../../components';
import { useApp, useExportChoice, useReplica } from '../../contexts';
import { GLYPHS, syncNewsOf, totalNotes, WORDS } from '../../modules';

const THEMES = ['system', 'light', 'dark'].map((value) => ({ label: WORDS.settings.themes[value], value }));

export const Settings = ({ navigation }) => {
  const { changeSettings, session, settings, user } = useApp();
  const conflicts = useReplica((replica) => replica.conflicts);
  const status = useReplica((replica) => replica.status);
  const vaults = useReplica((replica) => replica.vaults);
  const handleExport = useExportChoice();
  const handleSignOut = useSignOut();

  const goTo = (route) => () => navigation.navigate(route);

  return (
    <Screen>
      <Heading level={1}>{WORDS.settings.title}</Heading>

      <Heading level={3}>{WORDS.settings.general}</Heading>
      <Row
        caption={WORDS.settings.planCaption[user.plan](totalNotes(vaults))}
        icon={GLYPHS.pro}
        onPress={goTo('Upgrade')}
        ruled
        tile
        title={WORDS.settings.plan[user.plan]}
      />
      <Row
        caption={user.email}
        icon={GLYPHS.account}
        onPress={goTo('Account')}
        ruled
        tile
        title={WORDS.settings.account}
      />
      <Row
        caption={WORDS.settings.integrationsCaption}
        icon={GLYPHS.integrations}
        onPress={goTo('Integrations')}
        tile
        title={WORDS.integrations.title}
      />

      <Heading level={3}>{WORDS.settings.data}</Heading>
      <Row
        caption={syncNewsOf({ conflicts, status, vaults })?.text ?? WORDS.sync.short.synced(status.lastSyncAt)}
        icon={GLYPHS.syncing}
        onPress={goTo('Queue')}
        ruled
        tile
        title={WORDS.queue.title}
      />
      <Row
        caption={WORDS.settings.exportCaption}
        icon={GLYPHS.export}
        onPress={handleExport}
        tile
        title={WORDS.exporting.title}
      />

      <Heading level={3}>{WORDS.settings.appearance}</Heading>
      <Segments
        label={WORDS.settings.theme}
        onChange={(theme) => changeSettings({ theme })}
        options={THEMES}
        value={settings.theme}
      />

      <Heading level={3}>{WORDS.settings.device}</Heading>
      <Row caption={session.server} icon={GLYPHS.server} ruled tile title={WORDS.signIn.server} />
      <Row icon={GLYPHS.signOut} onPress={handleSignOut} tile title={WORDS.settings.signOut} />
    </Screen>
  );
};

Settings.propTypes = { navigation: PropTypes.object.isRequired };
