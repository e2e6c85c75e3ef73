import { LIMITS } from 'markdown-vault/core/limits.js';
import PropTypes from 'prop-types';
import { useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';

import { Result } from './Result';
import { List, Text } from '../../../components';
import { WORDS } from '../../../modules';
import { style } from '../Search.style';

const SCREENFUL = 7;

export const Results = ({ answer, busy, mode, notice, onMore, onOpen }) => {
  const list = useRef();
  const { limit, query, results } = answer;
  const count = answer.mode === mode ? WORDS.search.count : WORDS.search.fallbackCount;

  useEffect(() => list.current.scrollToOffset({ animated: false, offset: 0 }), [answer.mode, query]);

  return (
    <List
      data={results}
      initialNumToRender={SCREENFUL}
      keyExtractor={({ docId }) => docId}
      ListFooterComponent={
        results.length === LIMITS.searchResults ? (
          <Text center color="muted" size="caption" style={style.end}>
            {WORDS.search.narrow}
          </Text>
        ) : undefined
      }
      ListHeaderComponent={
        <>
          {notice}
          <Text aria-live="polite" bold color="muted" size="caption" style={style.count}>
            {busy ? `${WORDS.search.searching}…` : count(results.length, results.length === limit)}
          </Text>
        </>
      }
      onEndReached={onMore}
      onEndReachedThreshold={0.5}
      onScrollBeginDrag={Keyboard.dismiss}
      ref={list}
      renderItem={({ item }) => <Result mode={answer.mode} onOpen={onOpen} query={query} result={item} />}
    />
  );
};

Results.propTypes = {
  answer: PropTypes.object.isRequired,
  busy: PropTypes.bool.isRequired,
  mode: PropTypes.string.isRequired,
  notice: PropTypes.node,
  onMore: PropTypes.func.isRequired,
  onOpen: PropTypes.func.isRequired,
};
