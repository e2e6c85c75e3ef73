import { View } from '@satoshi-ltd/nano-design';
import PropTypes from 'prop-types';

import { style } from './Article.style';
import { Picture } from './Picture';
import { Spans } from './Spans';
import { Table } from './Table';
import { GLYPHS, WORDS } from '../../modules';
import { Icon } from '../Icon';
import { Text } from '../Text';

const INDENT = 24;
const DEEPEST_INDENT = 5;
const HEADING_SIZES = { 1: 'title', 2: 'subtitle' };

const lookOf = ({ code, level }) => {
  if (code) return { code, size: 'caption', style: style.listing };
  if (!level) return { style: style.prose };

  return {
    'aria-level': level,
    bold: true,
    role: 'heading',
    serif: true,
    size: HEADING_SIZES[level],
    style: style.heading,
  };
};

const RENDER = {
  image: ({ alt, uri, width }) => <Picture alt={alt} uri={uri} width={width} />,
  rule: () => <View style={style.rule} />,
  table: ({ rows }, onFollow) => <Table onFollow={onFollow} rows={rows} />,
  text: (block, onFollow) => (
    <Text selectable {...lookOf(block)}>
      <Spans onFollow={onFollow} spans={block.spans} />
    </Text>
  ),
};

const renderMarker = ({ marker, task }) =>
  task ? (
    <View accessible aria-label={task.done ? WORDS.done : WORDS.article.toDo} role="img" style={style.task}>
      <Icon name={task.done ? GLYPHS.ticked : GLYPHS.unticked} />
    </View>
  ) : (
    <Text color="muted" style={[style.prose, style.marker]}>
      {marker}
    </Text>
  );

/** One block of a note. The blocks `before` and `after` it tell where a quotation starts and ends. */
export const Block = ({ after, before, block, onFollow }) => {
  const { depth, quote, type } = block;
  const frame = quote && [
    quote.callout ? style.callout : style.quote,
    quote !== before?.quote && style.frameStart,
    quote !== after?.quote && style.frameEnd,
  ];
  const indent = { paddingLeft: Math.min(depth - 1, DEEPEST_INDENT) * INDENT };

  return (
    <View style={frame}>
      <View style={[style.block, depth > 0 && [style.item, indent]]}>
        {depth > 0 && renderMarker(block)}
        <View flex>{RENDER[type](block, onFollow)}</View>
      </View>
    </View>
  );
};

Block.propTypes = {
  after: PropTypes.object,
  before: PropTypes.object,
  block: PropTypes.object.isRequired,
  onFollow: PropTypes.func.isRequired,
};
