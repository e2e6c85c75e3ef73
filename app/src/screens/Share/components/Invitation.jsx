import { useNavigation } from '@react-navigation/native';
import { View } from '@satoshi-ltd/nano-design';
import PropTypes from 'prop-types';
import { useState } from 'react';

import { Button, Fault, Row, Sheet, Text } from '../../../components';
import { useApp, useTask, useToast } from '../../../contexts';
import { GLYPHS, WORDS } from '../../../modules';

/** A collaborator's side of a shared note: whose it is, their own role, and the way out. */
export const Invitation = ({ noteId }) => {
  const navigation = useNavigation();
  const { client, replica, user } = useApp();
  const { toast } = useToast();
  const [note] = useState(() => replica.shared.find(({ id }) => id === noteId));

  const leave = useTask(async () => {
    // Edits that are still on this device would be refused afterwards.
    await replica.sync();
    await client.removeCollaborator({ id: noteId, userId: user.id });
    replica.sync();
    toast(WORDS.people.left(note.title));
    navigation.popToTop();
  });

  if (!note) {
    return (
      <Sheet title={WORDS.editor.collaborators}>
        <Text color="muted">{WORDS.editor.notices.removed}</Text>
      </Sheet>
    );
  }

  return (
    <Sheet
      footer={
        <Button busy={leave.busy} onPress={leave.run} variant="danger">
          {WORDS.people.leave}
        </Button>
      }
      title={WORDS.editor.collaborators}
    >
      <View>
        <Row accent icon={GLYPHS.account} meta={WORDS.people.owner} title={note.ownerName} />
        <Row icon={GLYPHS.account} meta={WORDS.people.roles[note.role]} title={WORDS.people.you} />
      </View>
      <Text color="muted" size="caption">
        {WORDS.people.leaveMessage}
      </Text>
      <Fault error={leave.error} />
    </Sheet>
  );
};

Invitation.propTypes = { noteId: PropTypes.string.isRequired };
