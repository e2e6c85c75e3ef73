import { View } from '@satoshi-ltd/nano-design';
import PropTypes from 'prop-types';
import { ScrollView, useWindowDimensions } from 'react-native';

import { style } from './Article.style';
import { Spans } from './Spans';
import { Text } from '../Text';

const LETTER_WIDTH = 9;
const CELL_GAP = 24;
const WIDEST_COLUMN = 240;

// Native views have no table layout, so a column's width is judged from its longest text.
const widthsOf = (rows) => {
  const widths = [];
  for (const cells of rows) {
    cells.forEach(({ spans }, column) => {
      const letters = spans.reduce((sum, { text }) => sum + text.length, 0);
      widths[column] = Math.max(widths[column] ?? 0, Math.min(letters * LETTER_WIDTH + CELL_GAP, WIDEST_COLUMN));
    });
  }

  return widths;
};

export const Table = ({ onFollow, rows }) => {
  const { fontScale } = useWindowDimensions();
  const widths = widthsOf(rows);

  return (
    <ScrollView contentContainerStyle={style.table} horizontal style={style.toEdge} tabIndex={0}>
      <View role="table">
        {rows.map((cells, row) => (
          <View key={row} role="row" style={[style.row, row === 0 && style.headRow]}>
            {cells.map(({ align, spans }, column) => (
              <Text
                center={align === 'align-center'}
                key={column}
                role={row === 0 ? 'columnheader' : 'cell'}
                selectable
                size="caption"
                style={[style.cell, align === 'align-right' && style.right, { width: widths[column] * fontScale }]}
              >
                <Spans onFollow={onFollow} spans={spans} />
              </Text>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
};

Table.propTypes = { onFollow: PropTypes.func.isRequired, rows: PropTypes.array.isRequired };
