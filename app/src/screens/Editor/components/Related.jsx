import { useNavigation } from '@react-navigation/native';
import { folderOf, PLANS } from 'markdown-vault/core';
import PropTypes from 'prop-types';
import { useCallback } from 'react';

import { Banner, Heading, Row, Text } from '../../../components';
import { useApp, useLoad } from '../../../contexts';
import { GLYPHS, messageOf, WORDS } from '../../../modules';

/** Notes that are close in meaning. The server finds them, for Pro accounts. */
export const Related = ({ noteId, onOpen }) => {
  const navigation = useNavigation();
  const { client, replica, user } = useApp();
  const isPro = PLANS[user.plan].semanticSearch;

  const load = useCallback(() => {
    const isUnknownToServer = replica.queue.some(({ docId, op }) => docId === noteId && op === 'create');
    return isPro && !isUnknownToServer ? client.getRelatedDocuments({ id: noteId }) : [];
  }, [client, isPro, noteId, replica]);
  const { data: related = [], error, loading, reload } = useLoad(load);

  const needsPro = !isPro || error?.status === 403;

  return (
    <>
      <Heading>{WORDS.editor.related}</Heading>
      {related.map(({ docId, path, title }) => (
        <Row caption={folderOf(path)} icon={GLYPHS.related} key={docId} onPress={() => onOpen(docId)} title={title} />
      ))}
      {needsPro && (
        <Banner icon={GLYPHS.pro} onPress={() => navigation.push('Upgrade')}>
          {WORDS.editor.relatedForPro}
        </Banner>
      )}
      {!needsPro && error && (
        <Banner icon={GLYPHS.offline} onPress={reload}>
          {messageOf(error)}
        </Banner>
      )}
      {!needsPro && !error && related.length === 0 && (
        <Text color="muted" size="caption">
          {loading ? WORDS.loading : WORDS.editor.noRelated}
        </Text>
      )}
    </>
  );
};

Related.propTypes = {
  noteId: PropTypes.string.isRequired,
  onOpen: PropTypes.func.isRequired,
};
