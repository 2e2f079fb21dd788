import {Component, type ReactNode} from 'react';

import CrashMessage from './CrashMessage';

type AppErrorBoundaryProps = {onRestart: () => void; children: ReactNode};
type AppErrorBoundaryState = {hasCrashed: boolean};

/** Replaces the screens after a render error. It does not catch errors in handlers or promises. */
export default class AppErrorBoundary extends Component<
  AppErrorBoundaryProps,
  AppErrorBoundaryState
> {
  override state: AppErrorBoundaryState = {hasCrashed: false};

  static getDerivedStateFromError(): AppErrorBoundaryState {
    return {hasCrashed: true};
  }

  private remountChildren = (): void => {
    this.props.onRestart();
    this.setState({hasCrashed: false});
  };

  override render(): ReactNode {
    return this.state.hasCrashed ? (
      <CrashMessage onRestart={this.remountChildren} />
    ) : (
      this.props.children
    );
  }
}
