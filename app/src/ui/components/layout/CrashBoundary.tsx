import { Component, Suspense, use, type ReactNode } from 'react';
import { SpaceContext } from '../../state/app.ts';
import { useAttempt } from '../../state/attempts.ts';
import { EmptyState, Loading } from '../readouts/EmptyState.tsx';
import { Frame } from './Frame.tsx';

interface Ways {
  onBack?: () => void;
  onRetry: () => void;
  /** Retrying did not help, so the device's copy of the records may be at fault. */
  persists: boolean;
}

function Crashed({ onBack, onRetry, persists }: Ways) {
  const space = use(SpaceContext);
  const attempt = useAttempt();
  return (
    <Frame
      title="Something broke"
      onBack={onBack}
      failure={attempt.failureBeyond()}
      action={
        persists &&
        space !== null && {
          label: 'Fetch the records again',
          busy: attempt.busy,
          onPress: () => attempt.run(() => space.sync.startOver().then(onRetry)),
        }
      }
    >
      <EmptyState
        icon="alert-triangle"
        title="This screen couldn't open"
        text="Everything you saved is safe."
        action={{ label: 'Retry', onPress: onRetry }}
      />
    </Frame>
  );
}

/** Keeps a fault, or a part of the app that failed to load, to one screen, with a way out. */
export class CrashBoundary extends Component<{ onBack?: () => void; children: ReactNode }> {
  override state = { crashed: false, retried: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  override render() {
    if (!this.state.crashed)
      return <Suspense fallback={<Loading />}>{this.props.children}</Suspense>;
    return (
      <Crashed
        onBack={this.props.onBack}
        onRetry={() => this.setState({ crashed: false, retried: true })}
        persists={this.state.retried}
      />
    );
  }
}
