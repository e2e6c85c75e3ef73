import { findLinks, lineAround } from 'markdown-vault/core';
import PropTypes from 'prop-types';
import { useCallback } from 'react';

import { style } from './Backlink.style';
import { Row, Text } from '../../../components';
import { useApp, useLoad } from '../../../contexts';
import { GLYPHS } from '../../../modules';
import { BLOCK_MARKS } from '../Editor.constants';

/** Of the words before the link, only as many are kept as leave it in view on a phone. */
const LEAD_IN = 36;
const INLINE_MARKS = /\*\*|==|~~|`|!?\[\[(?:[^[\]|]*\|)?|\]\]|\]\([^)]*\)?|!?\[(?=[^[\]]*\]\()/g;

const wordsOf = (markdown) => markdown.replace(INLINE_MARKS, '').replace(/\s+/g, ' ');

const readLinkingLine = async (vault, source, targetId) => {
  const [body = ''] = await vault.readBodies([source.id]);
  const link = findLinks(body).find(
    ({ target }) => target && vault.catalog.resolve(target, source.path)?.id === targetId,
  );
  if (!link) return undefined;

  const { highlight, text } = lineAround(body, link);
  const before = [...wordsOf(text.slice(0, highlight[0]).replace(BLOCK_MARKS, ''))];
  const leadIn = before.slice(-LEAD_IN).join('');
  return {
    after: wordsOf(text.slice(highlight[1])),
    before: before.length > LEAD_IN ? leadIn.replace(/^\w* ?/, '…') : leadIn,
    label: link.alias ?? link.target,
    passage: [link.start, link.end],
  };
};

/** A note that links here, with the line that does. It opens at that line. */
export const Backlink = ({ onOpen, source, targetId, vaultId }) => {
  const { replica } = useApp();
  const read = useCallback(
    () => readLinkingLine(replica.vault(vaultId), source, targetId),
    [replica, source, targetId, vaultId],
  );
  const { data: line } = useLoad(read);

  return (
    <Row icon={GLYPHS.note} onPress={() => onOpen(source.id, line && { passage: line.passage })} title={source.title}>
      <Text color="muted" lines={2} size="caption">
        {line?.before ?? ' '}
        <Text color="onAccent" size="caption" style={style.link}>
          {line?.label}
        </Text>
        {line?.after}
      </Text>
    </Row>
  );
};

Backlink.propTypes = {
  onOpen: PropTypes.func.isRequired,
  source: PropTypes.object.isRequired,
  targetId: PropTypes.string.isRequired,
  vaultId: PropTypes.string.isRequired,
};
