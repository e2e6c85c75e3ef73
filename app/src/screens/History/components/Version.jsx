import { View } from '@satoshi-ltd/nano-design';
import PropTypes from 'prop-types';
import { useCallback } from 'react';

import { Button, Comparison, EmptyState, ErrorState, Fault, Heading, LoadingState, Text } from '../../../components';
import { useApp, useLoad, useTask, useToast } from '../../../contexts';
import { formatDateTime, GLYPHS, WORDS } from '../../../modules';
import { style } from '../History.style';
import { describeVersion } from '../modules/describeVersion';

const LABELS = { added: WORDS.history.inVersion, removed: WORDS.history.inNote };

/** What restoring a version would change, and the button that does it. */
export const Version = ({ onRestored, vaultId, version }) => {
  const { client, replica, user } = useApp();
  const { toast } = useToast();
  const { docId: id, id: versionId } = version;

  const load = useCallback(async () => {
    const current = vaultId ? replica.vault(vaultId).readNote(id) : client.getDocument({ id });
    const [then, now] = await Promise.all([client.getVersion({ id, versionId }), current]);
    return { now: now.body, then: then.body };
  }, [client, id, replica, vaultId, versionId]);
  const { data: texts, error, reload } = useLoad(load);

  const restore = useTask(async () => {
    // Unsent typing goes first, so that the server keeps it as a version and it does not come back as a conflict.
    await replica.sync();
    if (replica.queue.some(({ docId, refusal }) => docId === id && !refusal)) throw new Error(WORDS.history.unsent);
    await client.restoreVersion({ id, versionId });
    await replica.sync();
    toast(WORDS.history.restored);
    onRestored();
  });

  if (error) return <ErrorState error={error} onRetry={reload} />;
  if (!texts) return <LoadingState />;

  return (
    <View style={style.fill}>
      <Comparison
        after={texts.then}
        before={texts.now}
        header={
          <>
            <Heading>{formatDateTime(version.createdAt)}</Heading>
            <Text color="muted" size="caption">
              {describeVersion(version, user)}
            </Text>
          </>
        }
        labels={LABELS}
        whenSame={<EmptyState icon={GLYPHS.check} title={WORDS.history.same} />}
      />
      <View style={style.footer}>
        <Fault error={restore.error} />
        <Button busy={restore.busy} disabled={texts.then === texts.now} icon={GLYPHS.restore} onPress={restore.run}>
          {WORDS.history.restore}
        </Button>
      </View>
    </View>
  );
};

Version.propTypes = {
  onRestored: PropTypes.func.isRequired,
  vaultId: PropTypes.string,
  version: PropTypes.object.isRequired,
};
