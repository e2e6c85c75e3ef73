import PropTypes from 'prop-types';

import { Composer } from './components/Composer';
import { Thread } from './components/Thread';
import { useDraft } from './hooks/useDraft';
import { useThread } from './hooks/useThread';
import { Button, EmptyState, ErrorState, IconButton, LoadingState, Screen } from '../../components';
import { useDialogs, useToast } from '../../contexts';
import { GLYPHS, WORDS } from '../../modules';

export const Chat = ({ navigation, route }) => {
  const { vaultId } = route.params;
  const { confirm } = useDialogs();
  const { toastError } = useToast();
  const { ask, clear, error, loading, online, reload, showEarlier, thread } = useThread(vaultId);
  const draft = useDraft(vaultId, ask);

  const handleClear = async () =>
    (await confirm({ ...WORDS.chat.clearQuestion, danger: true })) && clear().catch(toastError);

  const handleOpen = ({ docId, passage }) => navigation.navigate('Editor', { noteId: docId, passage, vaultId });

  const renderEmpty = () => {
    if (!online) {
      return (
        <EmptyState caption={WORDS.chat.offlineCaption} icon={GLYPHS.offline} title={WORDS.chat.offlineTitle}>
          <Button onPress={() => navigation.navigate('Search')} variant="quiet">
            {WORDS.search.field}
          </Button>
        </EmptyState>
      );
    }
    if (error) return <ErrorState error={error} onRetry={reload} />;
    if (!thread) return <LoadingState />;

    return <EmptyState caption={WORDS.chat.emptyCaption} icon={GLYPHS.chat} title={WORDS.chat.emptyTitle} />;
  };

  return (
    <Screen
      actions={
        thread?.messages.length > 0 && <IconButton icon={GLYPHS.trash} label={WORDS.chat.clear} onPress={handleClear} />
      }
      footer={<Composer draft={draft} online={online} quota={thread?.quota} />}
      scroll={false}
      title={WORDS.tabs.Chat}
    >
      <Thread
        asking={draft.sending}
        empty={renderEmpty()}
        loading={loading}
        messages={thread?.messages}
        onEarlier={thread?.more && online ? showEarlier : undefined}
        onOpen={handleOpen}
      />
    </Screen>
  );
};

Chat.propTypes = {
  navigation: PropTypes.object.isRequired,
  route: PropTypes.object.isRequired,
};
