import { Component, type ReactNode } from 'react';

import { forgetFailedReads } from '../../../state/queries/client';
import { CrashScreen } from './CrashScreen';

/** Keeps a fault in one screen from taking the others with it. */
export class CrashBoundary extends Component<{ children: ReactNode }, { error: Error | null }> {
  override state = { error: null };

  static getDerivedStateFromError(thrown: unknown) {
    return { error: thrown instanceof Error ? thrown : new Error(String(thrown)) };
  }

  private readonly retry = () => {
    forgetFailedReads();
    this.setState({ error: null });
  };

  override render() {
    const { error } = this.state;
    if (!error) return this.props.children;
    return <CrashScreen error={error} onRetry={this.retry} />;
  }
}
