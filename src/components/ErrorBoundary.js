import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component } from 'react';
import { Button } from './Button.js';
import { EmptyState } from './EmptyState.js';
import { Screen } from './Screen.js';

/** Replaces children that failed to render with a way to try again and, given `onBack`, to leave. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    const { onBack, children } = this.props;
    if (!this.state.hasError) return children;

    return (
      <Screen
        title="Dentwright"
        onBack={onBack}
        footer={
          <>
            <Button
              label="Try again"
              variant={onBack ? 'secondary' : 'primary'}
              onPress={() => this.setState({ hasError: false })}
            />
            {onBack && <Button label="Go back" onPress={onBack} />}
          </>
        }
      >
        <EmptyState
          icon={TriangleAlert}
          title="This screen ran into a problem"
          message="Your estimates and photos are still saved on this phone."
        />
      </Screen>
    );
  }
}
