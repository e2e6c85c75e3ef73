import { useNavigation } from '@react-navigation/native';
import { View } from '@satoshi-ltd/nano-design';
import PropTypes from 'prop-types';
import { Animated, KeyboardAvoidingView, Pressable, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { style } from './Sheet.style';
import { useRise } from './useRise';
import { useWide } from '../../contexts';
import { GLYPHS, WORDS } from '../../modules';
import { useDialogFocus } from '../../services';
import { Heading } from '../Heading';
import { IconButton } from '../IconButton';

/** The frame of a modal route: a bottom sheet over a veil, or a centred dialog on a wide window. */
export const Sheet = ({ children, footer, scroll = true, title }) => {
  const navigation = useNavigation();
  const { bottom, top } = useSafeAreaInsets();
  const rise = useRise();
  const wide = useWide();

  const handleClose = () => navigation.goBack();
  const dialog = useDialogFocus(handleClose);
  const heading = (
    <Heading level={1} lines={3}>
      {title}
    </Heading>
  );

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={style.veil}>
      <View style={[style.stage, wide && style.centred, { marginTop: top }]}>
        <Pressable aria-hidden onPress={handleClose} style={style.outside} tabIndex={-1} />
        <Animated.View
          aria-label={title}
          aria-modal
          onAccessibilityEscape={handleClose}
          ref={dialog}
          role="dialog"
          style={[style.sheet, wide ? style.dialog : { paddingBottom: bottom }, !scroll && style.tall, rise]}
        >
          <IconButton icon={GLYPHS.collapse} label={WORDS.close} onPress={handleClose} style={style.close} />
          {scroll ? (
            <ScrollView
              contentContainerStyle={style.content}
              keyboardShouldPersistTaps="handled"
              style={style.scroller}
            >
              {heading}
              <View gap>{children}</View>
            </ScrollView>
          ) : (
            <View flex>
              <View style={style.gutter}>{heading}</View>
              {children}
            </View>
          )}
          {footer && <View style={style.footer}>{footer}</View>}
        </Animated.View>
      </View>
    </KeyboardAvoidingView>
  );
};

Sheet.propTypes = {
  children: PropTypes.node,
  footer: PropTypes.node,
  scroll: PropTypes.bool,
  title: PropTypes.string.isRequired,
};
