import PropTypes from 'prop-types';
import { FlatList } from 'react-native';

import { style } from './List.style';

/** A virtualised list with the app's gutters, for a Screen or Sheet that does not scroll itself. */
export const List = ({ contentContainerStyle, ...others }) => (
  <FlatList
    initialNumToRender={14}
    keyboardShouldPersistTaps="handled"
    windowSize={7}
    {...others}
    contentContainerStyle={[style.content, contentContainerStyle]}
  />
);

List.propTypes = { contentContainerStyle: PropTypes.any };
