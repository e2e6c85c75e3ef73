import { View } from '@satoshi-ltd/nano-design';
import { stemOf } from 'markdown-vault/core/paths.js';
import PropTypes from 'prop-types';

import { ChangeRow } from './components/ChangeRow';
import { StrandedVault } from './components/StrandedVault';
import { style } from './Queue.style';
import { Banner, Button, EmptyState, Heading, List, Row, Screen } from '../../components';
import { useApp, useNoteActions, useReplica, useTask } from '../../contexts';
import { GLYPHS, isStranded, WORDS } from '../../modules';

const section = (title, rows) => (rows.length > 0 ? [{ key: title, title }, ...rows] : []);

const rowsOf = ({ conflicts, queue, vaults }) => {
  const changes = queue.map((change) => ({ change, key: change.id }));

  return [
    ...vaults.filter(isStranded).map((vault) => ({ key: vault.id, vault })),
    ...section(
      WORDS.queue.conflicts,
      conflicts.map((conflict) => ({ conflict, key: `conflict ${conflict.noteId}` })),
    ),
    ...section(
      WORDS.queue.refused,
      changes.filter(({ change }) => change.refusal),
    ),
    ...section(
      WORDS.queue.waiting,
      changes.filter(({ change }) => !change.refusal),
    ),
  ];
};

/** Everything that has not reached the server, and why. */
export const Queue = ({ navigation }) => {
  const { replica } = useApp();
  const { exportChanges } = useNoteActions();
  const conflicts = useReplica(() => replica.conflicts);
  const queue = useReplica(() => replica.queue);
  const vaults = useReplica(() => replica.vaults);
  const { error, online, storageError } = useReplica(() => replica.status);

  const send = useTask(async () => {
    for (const { id, refusal } of queue) if (refusal) await replica.retryChange(id);
    await replica.sync();
  });
  const trouble = (storageError ?? send.error)?.message ?? (online ? error?.message : WORDS.queue.offline);
  const settled = !trouble && vaults.every(({ state }) => state !== 'downloading');

  const renderRow = ({ item: { change, conflict, title, vault } }) => {
    if (change) return <ChangeRow change={change} />;
    if (vault) return <StrandedVault vault={vault} />;
    if (title) return <Heading level={3}>{title}</Heading>;
    const handleOpen = () => navigation.navigate('Conflict', { noteId: conflict.noteId, vaultId: conflict.vaultId });

    return (
      <Row
        accent
        caption={WORDS.queue.conflictCaption}
        icon={GLYPHS.conflict}
        onPress={handleOpen}
        title={stemOf(conflict.path)}
      />
    );
  };

  const footer = (
    <View style={style.footer}>
      {queue.some(({ hasText }) => hasText) && (
        <Button onPress={exportChanges} style={style.button} variant="quiet">
          {WORDS.queue.exportAll}
        </Button>
      )}
      <Button busy={send.busy} onPress={send.run} style={style.button}>
        {WORDS.queue.syncNow}
      </Button>
    </View>
  );

  return (
    <Screen footer={footer} scroll={false}>
      <List
        data={rowsOf({ conflicts, queue, vaults })}
        ListEmptyComponent={
          <EmptyState
            caption={WORDS.queue.emptyCaption}
            icon={settled ? GLYPHS.synced : GLYPHS.check}
            title={settled ? WORDS.queue.emptyTitle : WORDS.queue.nothingWaiting}
          />
        }
        ListHeaderComponent={
          <>
            <Heading level={1}>{WORDS.queue.title}</Heading>
            {Boolean(trouble) && <Banner icon={online ? GLYPHS.alert : GLYPHS.offline}>{trouble}</Banner>}
          </>
        }
        ListHeaderComponentStyle={style.header}
        renderItem={renderRow}
      />
    </Screen>
  );
};

Queue.propTypes = { navigation: PropTypes.object.isRequired };
