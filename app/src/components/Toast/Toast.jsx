import { Pressable, View } from '@satoshi-ltd/nano-design';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { style } from './Toast.style';
import { useNotice } from '../../contexts';
import { GLYPHS, WORDS } from '../../modules';
import { Icon } from '../Icon';
import { Text } from '../Text';

const SHOWN_MS = 3500;
const SHOWN_TO_ACT_ON_MS = 10_000;

/** Shows the latest `toast()` under the header, where neither the keyboard nor the tabs can cover it. */
export const Toast = () => {
  const { dismiss, notice } = useNotice();
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!notice) return undefined;
    AccessibilityInfo.announceForAccessibility(notice.text);
    const timer = setTimeout(dismiss, notice.action || notice.failed ? SHOWN_TO_ACT_ON_MS : SHOWN_MS);

    return () => clearTimeout(timer);
  }, [dismiss, notice]);

  if (!notice) return null;

  const handleAction = () => {
    dismiss();
    notice.action.onPress();
  };

  return (
    <View style={[style.stage, { marginTop: top }]}>
      <View role={notice.failed ? 'alert' : 'status'} row style={style.toast}>
        {notice.failed && <Icon color="base" name={GLYPHS.alert} style={style.icon} />}
        <Text color="base" lines={5} size="caption" style={style.text}>
          {notice.text}
        </Text>
        {notice.action && (
          <Pressable onPress={handleAction} role="button" style={style.button}>
            <Text bold color="base" size="caption" style={style.action}>
              {notice.action.label}
            </Text>
          </Pressable>
        )}
        <Pressable aria-label={WORDS.dismiss} onPress={dismiss} role="button" style={style.button}>
          <Icon color="base" name={GLYPHS.close} />
        </Pressable>
      </View>
    </View>
  );
};
