import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { View } from '@satoshi-ltd/nano-design';
import PropTypes from 'prop-types';
import { useContext } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { style } from './Screen.style';
import { useWide } from '../../contexts';
import { token } from '../../theme';
import { Header } from '../Header';

/**
 * The frame of every screen: header, safe areas, room for the keyboard, and a readable column on wide windows.
 * It scrolls and has gutters, unless `scroll` is false: then the children fill it, as a List or an editor does.
 */
export const Screen = ({ actions, back, children, floating, footer, scroll = true, title, wide = false }) => {
  const { bottom, left, right, top } = useSafeAreaInsets();
  const inTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const tabsAtSide = useWide();

  const edges = { paddingBottom: inTabs && !tabsAtSide ? 0 : bottom, paddingLeft: left, paddingRight: right };
  const belowHeader = { paddingTop: top + token('$headerHeight') };
  const column = [style.column, wide && style.wide];

  return (
    <View style={style.screen}>
      <Header actions={actions} back={back} title={title} />
      {/* The keyboard covers the home bar, so the room kept for that is taken back while it is open. */}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-edges.paddingBottom} style={style.fill}>
        <View style={[style.fill, edges]}>
          {scroll ? (
            <ScrollView contentContainerStyle={[style.grow, belowHeader]} keyboardShouldPersistTaps="handled">
              <View style={[column, style.content, floating && style.clearOfFloating]}>{children}</View>
            </ScrollView>
          ) : (
            <View style={[column, style.fill, belowHeader]}>{children}</View>
          )}
          {footer && <View style={column}>{footer}</View>}
          {floating && (
            <View style={[style.floating, { marginBottom: edges.paddingBottom, marginRight: right }]}>{floating}</View>
          )}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
};

Screen.propTypes = {
  actions: PropTypes.node,
  back: PropTypes.bool,
  children: PropTypes.node,
  floating: PropTypes.node,
  footer: PropTypes.node,
  scroll: PropTypes.bool,
  title: PropTypes.node,
  wide: PropTypes.bool,
};
