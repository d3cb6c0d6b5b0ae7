import { Component } from 'react';

import { ErrorScreen } from '../screens/recovery/ErrorScreen';
import { RestrictedNavigator } from './RestrictedNavigator';

/** Replaces `children` after a render error. The stores, and so any unsaved values, are kept. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  BoundErrorScreen = () => <ErrorScreen onRetry={() => this.setState({ hasError: false })} />;

  render() {
    if (!this.state.hasError) return this.props.children;
    return <RestrictedNavigator name="Error" component={this.BoundErrorScreen} />;
  }
}
