import { Component } from 'react';
import { ServicesContext } from '../context/ServicesProvider.js';
import { Button } from './Button.js';
import { StatusView } from './StatusView.js';

/** Contains and logs a rendering error. Shows `fallback`, or else an error state with a retry. */
export class ErrorBoundary extends Component {
  static contextType = ServicesContext;

  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.context.logger.logError('render', error);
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
