import PropTypes from 'prop-types';

import { List, Row } from '../../../components';
import { formatDateTime, GLYPHS } from '../../../modules';
import { describeVersion } from '../modules/describeVersion';

export const Versions = ({ chosenId, onChoose, versions }) => (
  <List
    data={versions}
    extraData={chosenId}
    keyExtractor={({ id }) => id}
    renderItem={({ item }) => (
      <Row
        accent={item.id === chosenId}
        caption={describeVersion(item)}
        icon={item.source === 'restore' ? GLYPHS.restore : GLYPHS.recent}
        onPress={() => onChoose(item)}
        title={formatDateTime(item.createdAt)}
      />
    )}
  />
);

Versions.propTypes = {
  chosenId: PropTypes.string,
  onChoose: PropTypes.func.isRequired,
  versions: PropTypes.array.isRequired,
};
