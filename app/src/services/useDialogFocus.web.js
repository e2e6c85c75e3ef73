import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

/** Returns the ref of a dialog that takes the keyboard's focus while it is on top, gives it back, and closes on Escape. */
export const useDialogFocus = (onClose) => {
  const dialog = useRef(null);
  const [opener] = useState(() => document.activeElement);
  const onTop = useIsFocused();
  const handleKey = useEffectEvent(({ key, isComposing }) => key === 'Escape' && !isComposing && onClose());

  useEffect(() => {
    if (!onTop) return undefined;
    const element = dialog.current;
    const takeFocus = () => element.contains(document.activeElement) || element.focus();
    const listener = (event) => handleKey(event);

    element.tabIndex = -1;
    takeFocus();
    // Captured, because text inputs stop their key events.
    document.addEventListener('keydown', listener, true);
    document.addEventListener('focusin', takeFocus);

    return () => {
      document.removeEventListener('keydown', listener, true);
      document.removeEventListener('focusin', takeFocus);
    };
  }, [onTop]);

  useEffect(() => () => opener?.focus({ preventScroll: true }), [opener]);

  return dialog;
};
