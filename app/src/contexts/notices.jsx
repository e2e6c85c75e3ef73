import PropTypes from 'prop-types';
import { createContext, useContext, useMemo, useState } from 'react';

import { messageOf } from '../modules';

const Shown = createContext();
const Actions = createContext();

export const NoticeProvider = ({ children }) => {
  const [notice, setNotice] = useState();
  const actions = useMemo(
    () => ({
      dismiss: () => setNotice(undefined),
      toast: (text, action) => setNotice({ action, text }),
      toastError: (error) => setNotice({ failed: true, text: messageOf(error) }),
    }),
    [],
  );

  return (
    <Actions value={actions}>
      <Shown value={notice}>{children}</Shown>
    </Actions>
  );
};

NoticeProvider.propTypes = { children: PropTypes.node };

/** `toast(text, { label, onPress }?)` and `toastError(error)`. */
export const useToast = () => useContext(Actions);

/** The Toast component's side. */
export const useNotice = () => ({ dismiss: useContext(Actions).dismiss, notice: useContext(Shown) });
