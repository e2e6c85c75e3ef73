import PropTypes from 'prop-types';
import { useCallback } from 'react';
import { Image } from 'react-native';

import { style } from './Article.style';
import { useLoad } from '../../contexts';
import { Text } from '../Text';

/** An image at its own size, or as wide as the page. Its description stands in until it has loaded. */
export const Picture = ({ alt, uri, width }) => {
  const measure = useCallback(
    () => new Promise((resolve, reject) => Image.getSize(uri, (...size) => resolve(size), reject)),
    [uri],
  );
  const [ownWidth, ownHeight] = useLoad(measure).data ?? [];

  return ownHeight ? (
    <Image
      accessible
      aria-label={alt}
      source={{ uri }}
      style={[style.picture, { aspectRatio: ownWidth / ownHeight, maxWidth: width ?? ownWidth }]}
    />
  ) : (
    <Text color="muted" size="caption">
      {alt}
    </Text>
  );
};

Picture.propTypes = { alt: PropTypes.string.isRequired, uri: PropTypes.string.isRequired, width: PropTypes.number };
