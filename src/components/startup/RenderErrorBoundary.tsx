import { Component, type ReactNode } from 'react';
import { StartupFailure } from './StartupFailure';

interface Props {
  children: ReactNode;
}

export class RenderErrorBoundary extends Component<Props, { hasFailed: boolean }> {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    if (this.state.hasFailed) {
      return <StartupFailure cause="render" onRetry={() => this.setState({ hasFailed: false })} />;
    }
    return this.props.children;
  }
}
