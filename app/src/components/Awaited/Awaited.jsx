import PropTypes from 'prop-types';

import { ErrorState, LoadingState } from '../State';

/** Draws `children(data)` once a `useLoad` has its data, and until then its loading or error state. */
export const Awaited = ({ children, load: { data, error, reload } }) => {
  if (error) return <ErrorState error={error} onRetry={reload} />;

  return data ? children(data) : <LoadingState />;
};

Awaited.propTypes = { children: PropTypes.func.isRequired, load: PropTypes.object.isRequired };
