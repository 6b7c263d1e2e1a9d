import { Component } from 'react';
import { useHideSplashScreen } from '../../hooks/useSplashScreen';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';

function ErrorScreen({ onRetry }) {
  useHideSplashScreen();
  return (
    <Screen isScrollable footer={<Button label="Retry" onPress={onRetry} />}>
      <EmptyState
        illustration="sleeping"
        title="Something went wrong"
        message="Your lists and edits are safe. Let's try that again."
      />
    </Screen>
  );
}

/** Retry mounts the children again, which reloads the stores from the device. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <ErrorScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}
