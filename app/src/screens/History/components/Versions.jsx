import PropTypes from 'prop-types';

import { List, Row, Text } from '../../../components';
import { useApp } from '../../../contexts';
import { formatDateTime, GLYPHS, WORDS } from '../../../modules';
import { style } from '../History.style';
import { describeVersion } from '../modules/describeVersion';

export const Versions = ({ chosenId, onChoose, versions }) => {
  const { user } = useApp();

  return (
    <List
      data={versions}
      extraData={chosenId}
      keyExtractor={({ id }) => id}
      ListFooterComponent={
        <Text color="muted" size="caption" style={style.rule}>
          {WORDS.history.rule}
        </Text>
      }
      renderItem={({ item }) => (
        <Row
          accent={item.id === chosenId}
          caption={describeVersion(item, user)}
          icon={item.source === 'restore' ? GLYPHS.restore : GLYPHS.recent}
          onPress={() => onChoose(item)}
          title={formatDateTime(item.createdAt)}
        />
      )}
    />
  );
};

Versions.propTypes = {
  chosenId: PropTypes.string,
  onChoose: PropTypes.func.isRequired,
  versions: PropTypes.array.isRequired,
};
