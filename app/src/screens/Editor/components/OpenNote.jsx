import { useNavigation } from '@react-navigation/native';
import { View } from '@satoshi-ltd/nano-design';
import { LIMITS } from 'markdown-vault/core';
import { SHARED } from 'markdown-vault/sdk';
import PropTypes from 'prop-types';
import { useEffect, useState } from 'react';

import { Connections } from './Connections';
import { FindBar } from './FindBar';
import { FormatBar } from './FormatBar';
import { Notice } from './Notice';
import { style } from './OpenNote.style';
import { Page } from './Page';
import { People } from './People';
import { Title } from './Title';
import { Toolbar } from './Toolbar';
import { IconButton, Screen } from '../../../components';
import { useReplica, useToast, useWide } from '../../../contexts';
import { formatBytes, GLYPHS, WORDS } from '../../../modules';
import { useBookmark } from '../hooks/useBookmark';
import { useLinkOpener } from '../hooks/useLinkOpener';
import { useNoteMenu } from '../hooks/useNoteMenu';
import { useSession } from '../hooks/useSession';
import { useSessionState } from '../hooks/useSessionState';

export const OpenNote = ({
  note,
  onMove,
  params: { anchor, focus, noteId, passage, preview: wantsPreview, vaultId },
}) => {
  const navigation = useNavigation();
  const { toast } = useToast();
  const wide = useWide();
  const [search, setSearch] = useState();
  const [matches, setMatches] = useState();
  const [showsLinks, setShowsLinks] = useState(false);

  const { session, surface } = useSession({ note, onEvent: (event) => handlers[event.type](event), vaultId });
  const { host } = session;
  const id = useSessionState(session, (state) => state.id);
  const isTyping = useSessionState(session, (state) => Boolean(state.isTyping));
  const people = useSessionState(session, (state) => state.people);
  const entry = useReplica((replica) => replica.vault(vaultId).get(id)) ?? note;

  const isOwn = vaultId !== SHARED;
  const readOnly = useSessionState(
    session,
    ({ isRemoved, live }) => (live?.role ?? entry.role ?? note.role) === 'view' || Boolean(isRemoved),
  );
  const preview = Boolean(wantsPreview);
  const isFinding = search !== undefined;

  const setPreview = (isShown) => navigation.setParams({ preview: isShown || undefined });
  const handleFind = () => {
    setPreview(false);
    setSearch((text) => text ?? '');
  };

  const menu = useNoteMenu({ entry, isOwn, onFind: handleFind, session, vaultId });
  const links = useLinkOpener({ entry, onJump: (heading) => host.run('jump', heading), preview, vaultId });
  const bookmark = useBookmark({ host, isAimed: Boolean(anchor || passage), noteId });
  const handlers = {
    ...links,
    find: handleFind,
    matches: (event) => setMatches(event.matches),
    missingAnchor: (event) => toast(WORDS.editor.missingAnchor(event.anchor)),
    save: session.save,
    scrolled: bookmark,
    tooLarge: () => toast(WORDS.editor.tooLarge(formatBytes(LIMITS.noteBytes))),
  };

  useEffect(() => {
    if (anchor) host.run('jump', anchor);
    if (Array.isArray(passage)) host.reveal(passage);
    if (focus) host.run('focus');
  }, [anchor, focus, host, passage]);

  useEffect(() => {
    if (id !== noteId) onMove(id);
  }, [id, noteId, onMove]);

  const showsFormats = !preview && !readOnly && !isFinding && (isTyping || wide);
  const showsTools = isOwn && (wide || !(showsFormats || isFinding));
  const tools = showsTools && (
    <View style={wide && style.aside}>
      {!wide && showsLinks && (
        <Connections entry={entry} onOpen={links.openNote} style={style.drawer} vaultId={vaultId} />
      )}
      <Toolbar
        entry={entry}
        menu={menu}
        onToggleLinks={wide ? undefined : () => setShowsLinks(!showsLinks)}
        showsLinks={showsLinks}
        vaultId={vaultId}
      />
      {wide && <Connections entry={entry} onOpen={links.openNote} style={style.fill} vaultId={vaultId} />}
    </View>
  );

  return (
    <Screen
      actions={
        <>
          <People onPress={isOwn ? menu.collaborators : undefined} people={people} />
          <IconButton
            icon={preview ? GLYPHS.edit : GLYPHS.preview}
            label={preview ? WORDS.editor.edit : WORDS.editor.preview}
            onPress={() => setPreview(!preview)}
            variant={preview ? 'accent' : 'plain'}
          />
          <IconButton icon={GLYPHS.more} label={WORDS.more} onPress={menu.showMenu} />
        </>
      }
      scroll={false}
      title={<Title entry={entry} onPress={isOwn ? menu.rename : undefined} readOnly={readOnly} session={session} />}
      wide
    >
      <View style={[style.fill, wide && style.beside]}>
        <View style={style.fill}>
          <Notice session={session} vaultId={vaultId} />
          <Page preview={preview} readOnly={readOnly} search={search} session={session} surface={surface} />
          {isFinding && !preview && (
            <FindBar
              matches={matches}
              onChange={setSearch}
              onClose={() => setSearch(undefined)}
              onRun={host.run}
              value={search}
            />
          )}
          {showsFormats && <FormatBar closable={!wide} session={session} />}
        </View>
        {tools}
      </View>
    </Screen>
  );
};

OpenNote.propTypes = {
  note: PropTypes.object.isRequired,
  onMove: PropTypes.func.isRequired,
  params: PropTypes.object.isRequired,
};
