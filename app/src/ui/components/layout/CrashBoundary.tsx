import { Component, Suspense, type ReactNode } from 'react';
import { EmptyState, Loading } from '../readouts/EmptyState.tsx';
import { Frame } from './Frame.tsx';

/** Keeps a fault, or a part of the app that failed to load, to one screen, with a way out. */
export class CrashBoundary extends Component<
  { onBack?: () => void; children: ReactNode },
  { crashed: boolean }
> {
  override state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  override render() {
    if (!this.state.crashed)
      return <Suspense fallback={<Loading />}>{this.props.children}</Suspense>;
    return (
      <Frame title="Something broke" onBack={this.props.onBack}>
        <EmptyState
          icon="alert-triangle"
          title="This screen couldn't open"
          text="Everything you saved is safe on this device."
          action={{ label: 'Retry', onPress: () => this.setState({ crashed: false }) }}
        />
      </Frame>
    );
  }
}
