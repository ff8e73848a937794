import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { EmptyState } from '../components';

interface ErrorBoundaryProps {
  /** Wraps the message, for example in a screen with an app bar. */
  renderFrame?: (message: ReactNode) => ReactNode;
}

export class ErrorBoundary extends Component<PropsWithChildren<ErrorBoundaryProps>, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    const message = (
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title="Something went wrong"
        message="This screen ran into a problem. Everything that you saved is safe."
        action={{ label: 'Try again', variant: 'secondary', onPress: () => this.setState({ hasError: false }) }}
      />
    );
    return this.props.renderFrame?.(message) ?? message;
  }
}
