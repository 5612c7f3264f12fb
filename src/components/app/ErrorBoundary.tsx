import { Component, type ReactNode } from 'react';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { TabScreen } from '../ui/Screen';

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <TabScreen title="Tankside">
        <EmptyState
          icon="wrench-outline"
          title="Something went wrong"
          message="Your saved sheets and logs are safe, and a running timer keeps counting."
        >
          <Button label="Reopen Tankside" onPress={() => this.setState({ hasError: false })} />
        </EmptyState>
      </TabScreen>
    );
  }
}
