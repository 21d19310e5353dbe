// Keeps a fault in one screen from taking down the app, whose stores hold the unsent words.
import { Component, type ReactNode } from 'react';
import { t } from '../text/t';
import { Screen } from '../ui/screen';
import { ErrorState } from '../ui/states';

interface State {
  hasCrashed: boolean;
}

export class CrashGuard extends Component<{ children: ReactNode }, State> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): State {
    return { hasCrashed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <Screen>
        <ErrorState
          message={t.family.crashed}
          onRetry={() => this.setState({ hasCrashed: false })}
        />
      </Screen>
    );
  }
}
