import { Component } from 'react';

/** Renders `FallbackComponent` after a render error. Its `onReset` mounts `children` anew. */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  handleReset = () => this.setState({ hasError: false });

  render() {
    const { FallbackComponent, children } = this.props;
    return this.state.hasError ? <FallbackComponent onReset={this.handleReset} /> : children;
  }
}
