import { Component, type ReactNode } from 'react';

import { logError } from '@app/log/errorLog';

import { FailureView } from './FailureView';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces its children after a rendering error, and mounts them again on request. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    logError('render', error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <FailureView
        title="Something went wrong"
        message="Your cart and your requisitions are kept."
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
