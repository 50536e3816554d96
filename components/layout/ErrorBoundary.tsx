import { Component, type ErrorInfo, type PropsWithChildren } from 'react';

import type { CrashReporter } from '@/adapters/crashReporter';
import { Button, EmptyState } from '@/components/ui';

import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';

interface ErrorBoundaryProps extends PropsWithChildren {
  crashReporter: CrashReporter;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Its button mounts the children anew, which returns a navigator to its first screen. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: Error, { componentStack }: ErrorInfo) {
    this.props.crashReporter.reportError(error, componentStack);
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen header={null}>
        <ScrollContent>
          <EmptyState
            icon="construct-outline"
            tone="warning"
            title="Something went wrong"
            message="This screen could not be shown. Your saved visits and confirmations are safe."
          >
            <Button
              label="Back to the start"
              icon="home-outline"
              onPress={() => this.setState({ hasError: false })}
            />
          </EmptyState>
        </ScrollContent>
      </Screen>
    );
  }
}
