import { Component, type ReactNode } from 'react';
import { noteScreen, reportCrash } from '../services/crash-reports/crash-reports.ts';
import { Action } from './action.tsx';
import { Screen } from './screen.tsx';
import { EmptyState } from './states.tsx';

/** Around each screen, so that a fault in one leaves its Back button and the others working. */
export class ErrorBoundary extends Component<
  { screen?: string; children: ReactNode },
  { failed: boolean }
> {
  override state = { failed: false };

  static getDerivedStateFromError = () => ({ failed: true });

  override componentDidCatch(error: unknown) {
    // A screen that fails as it opens has not been noted yet.
    if (this.props.screen) noteScreen(this.props.screen);
    reportCrash(error);
  }

  override render() {
    if (!this.state.failed) return this.props.children;
    return (
      <Screen>
        <EmptyState
          icon="alert-circle-outline"
          title="Something went wrong"
          message="This screen could not be shown. Everything that you saved is still on this device."
        >
          <Action
            kind="primary"
            label="Try again"
            onPress={() => this.setState({ failed: false })}
          />
        </EmptyState>
      </Screen>
    );
  }
}
