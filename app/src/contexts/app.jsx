import PropTypes from 'prop-types';
import { createContext, useContext, useMemo } from 'react';

export const AppContext = createContext();

export const AppProvider = ({ children }) => {
  const value = useMemo(() => ({ theme: 'light' }), []);

  return <AppContext value={value}>{children}</AppContext>;
};

AppProvider.propTypes = { children: PropTypes.node };

export const useApp = () => useContext(AppContext);
