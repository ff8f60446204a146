import { Component, type ReactNode } from 'react';

import { i18n } from '../../i18n';
import { FullScreenError } from './FullScreenError';

interface ErrorBoundaryProps {
  children: ReactNode;
}

/** Remounts `children` on request after a render error. The store above it keeps its state. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <FullScreenError
        title={i18n.t('common.crash.title')}
        message={i18n.t('common.crash.body')}
        actionLabel={i18n.t('common.crash.restart')}
        onAction={() => this.setState({ hasError: false })}
      />
    ) : (
      this.props.children
    );
  }
}
