import { Component } from 'react';
import { Button } from './Button.js';
import { StatusView } from './StatusView.js';

/** Contains a rendering error. Shows `fallback` when given, otherwise an error state with a retry. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    if (this.props.fallback !== undefined) return this.props.fallback;
    return (
      <StatusView
        icon="alert-circle-outline"
        tone="caution"
        title="This screen could not be shown"
        message="Your data is unchanged and the other tabs still work."
      >
        <Button label="Try again" onPress={() => this.setState({ hasError: false })} />
      </StatusView>
    );
  }
}
