import { View } from '@satoshi-ltd/nano-design';
import PropTypes from 'prop-types';
import { useCallback, useRef, useState } from 'react';

import { style } from './Article.style';
import { Block } from './Block';
import { useLoad, useToast } from '../../contexts';
import { DeviceService } from '../../services';
import { List } from '../List';
import { ErrorState, LoadingState } from '../State';
import { Text } from '../Text';

const FIRST_BLOCKS = 60;
const DRAW_MS = 100;

// Many notes open with their own title, which the screen already shows.
const repeatsTitle = ({ level, spans } = {}, title) => level === 1 && spans?.map(({ text }) => text).join('') === title;

/**
 * A shared or published note, read-only. The HTML may come from anyone's server, so it is drawn with native views and
 * never reaches a web view or the page. Children go under the title.
 */
export const Article = ({ children, html, server, title }) => {
  const { toastError } = useToast();
  const list = useRef(null);
  const [drawn, setDrawn] = useState(FIRST_BLOCKS);
  const parse = useCallback(async () => {
    // Fetched here, so that a launch does not load an HTML parser.
    const { blocksOf } = await import('./blocksOf');
    const all = blocksOf(html, server);

    return repeatsTitle(all[0], title) ? all.slice(1) : all;
  }, [html, server, title]);
  const { data: blocks, error, reload } = useLoad(parse);

  if (!blocks) return error ? <ErrorState error={error} onRetry={reload} /> : <LoadingState />;

  const scrollTo = ({ index }) => setTimeout(() => list.current?.scrollToIndex({ animated: false, index }), DRAW_MS);

  // A block's position is only an estimate until all before it are drawn, so the list starts again with those.
  const jumpTo = (index) => {
    if (index >= drawn) setDrawn(index + FIRST_BLOCKS);
    if (index >= 0) scrollTo({ index });
  };

  const handleFollow = (href) =>
    href.startsWith('#')
      ? jumpTo(blocks.findIndex(({ id }) => `#${id}` === href))
      : DeviceService.openAddress(href).catch(toastError);

  return (
    <List
      aria-label={title}
      data={blocks}
      initialNumToRender={drawn}
      key={drawn}
      keyExtractor={(_, index) => String(index)}
      ListHeaderComponent={
        <View style={style.head}>
          <Text aria-level={1} bold role="heading" selectable serif size="display">
            {title}
          </Text>
          {children}
        </View>
      }
      onScrollToIndexFailed={scrollTo}
      ref={list}
      renderItem={({ index, item }) => (
        <Block after={blocks[index + 1]} before={blocks[index - 1]} block={item} onFollow={handleFollow} />
      )}
      role="document"
      tabIndex={0}
    />
  );
};

Article.propTypes = {
  children: PropTypes.node,
  html: PropTypes.string.isRequired,
  server: PropTypes.string.isRequired,
  title: PropTypes.string.isRequired,
};
