import PropTypes from 'prop-types';
import { Component } from 'react';

import { WORDS } from '../../modules';
import { Screen } from '../Screen';
import { Sheet } from '../Sheet';
import { ErrorState } from '../State';

/** Keeps a screen that fails from taking the app with it. */
export class Boundary extends Component {
  state = { error: undefined };

  static getDerivedStateFromError = (error) => ({ error });

  handleRetry = () => this.setState({ error: undefined });

  render() {
    const { children, sheet } = this.props;
    const { error } = this.state;
    if (!error) return children;

    const failure = <ErrorState error={error} onRetry={this.handleRetry} />;

    return sheet ? <Sheet title={WORDS.appName}>{failure}</Sheet> : <Screen>{failure}</Screen>;
  }
}

Boundary.propTypes = { children: PropTypes.node, sheet: PropTypes.bool };
