import { View } from '@satoshi-ltd/nano-design';
import PropTypes from 'prop-types';
import { ActivityIndicator } from 'react-native';

import { style } from './State.style';
import { GLYPHS, messageOf, WORDS } from '../../modules';
import { token } from '../../theme';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Text } from '../Text';

/** Says that there is nothing to show and what to do next. Children are its buttons. */
export const EmptyState = ({ caption, children, icon, title, ...others }) => (
  <View {...others} style={style.state}>
    <View style={style.badge}>
      <Icon color="onAccent" name={icon} size="title" />
    </View>
    <Text bold center serif size="title">
      {title}
    </Text>
    {Boolean(caption) && (
      <Text center color="muted">
        {caption}
      </Text>
    )}
    {children && <View style={style.actions}>{children}</View>}
  </View>
);

EmptyState.propTypes = {
  caption: PropTypes.string,
  children: PropTypes.node,
  icon: PropTypes.string.isRequired,
  title: PropTypes.string.isRequired,
};

export const ErrorState = ({ error, onRetry, title = WORDS.errors.title }) => (
  <EmptyState
    caption={messageOf(error)}
    icon={error?.status === 0 ? GLYPHS.offline : GLYPHS.alert}
    role="alert"
    title={title}
  >
    {onRetry && <Button onPress={onRetry}>{WORDS.retry}</Button>}
  </EmptyState>
);

ErrorState.propTypes = { error: PropTypes.object, onRetry: PropTypes.func, title: PropTypes.string };

export const LoadingState = ({ caption }) => (
  <View style={style.state}>
    <ActivityIndicator aria-label={caption ?? WORDS.loading} color={token('$colorContent')} />
    {Boolean(caption) && (
      <Text center color="muted">
        {caption}
      </Text>
    )}
  </View>
);

LoadingState.propTypes = { caption: PropTypes.string };
