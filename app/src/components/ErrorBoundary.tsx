import { Component, type ReactNode } from 'react';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { PlainScreen } from './PlainScreen';

interface ErrorBoundaryProps {
  children: ReactNode;
  onBack?: () => void;
  /** For one card of a screen. */
  isCompact?: boolean;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    const { children, onBack, isCompact } = this.props;
    if (!this.state.hasError) return children;
    const errorState = (
      <EmptyState
        icon="construct"
        tone="danger"
        title="Something went wrong"
        message="Everything that you saved is safe."
        action={{ label: 'Try again', onPress: () => this.setState({ hasError: false }) }}
        isCompact={isCompact}
      />
    );
    if (isCompact) return errorState;
    return (
      <PlainScreen>
        {errorState}
        {onBack && <Button label="Go back" variant="secondary" onPress={onBack} />}
      </PlainScreen>
    );
  }
}
