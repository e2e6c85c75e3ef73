import { useNavigation } from '@react-navigation/native';
import { View } from '@satoshi-ltd/nano-design';
import { BlurView } from 'expo-blur';
import PropTypes from 'prop-types';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { style } from './Header.style';
import { GLYPHS, WORDS } from '../../modules';
import { token } from '../../theme';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Wordmark } from '../Wordmark';

const TITLE_FONT_SCALE = 1.3;

/** The blurred bar over a screen: back, the wordmark or a title, and round buttons. */
export const Header = ({ actions, back = true, title }) => {
  const navigation = useNavigation();
  const { left, right, top } = useSafeAreaInsets();

  return (
    <View style={[style.header, { paddingLeft: left, paddingRight: right, paddingTop: top }]}>
      <BlurView intensity={60} style={style.fill} tint={token('$theme')} />
      <View style={[style.fill, style.veil]} />
      <View row style={style.bar}>
        <View row style={[style.side, style.balanced]}>
          {back && (
            <IconButton icon={GLYPHS.back} label={WORDS.back} onPress={() => navigation.goBack()} variant="primary" />
          )}
        </View>
        <View style={title && style.title}>
          {typeof title === 'string' ? (
            <Text aria-level={1} bold lines={1} maxFontSizeMultiplier={TITLE_FONT_SCALE} role="heading">
              {title}
            </Text>
          ) : (
            (title ?? <Wordmark />)
          )}
        </View>
        <View row style={[style.side, style.actions, actions ? style.twoButtons : style.balanced]}>
          {actions}
        </View>
      </View>
    </View>
  );
};

Header.propTypes = { actions: PropTypes.node, back: PropTypes.bool, title: PropTypes.node };
