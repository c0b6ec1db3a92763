import { Component, type PropsWithChildren, type ReactNode } from "react";
import { Platform } from "react-native";
import ErrorState from "./ErrorState";

interface ErrorBoundaryProps extends PropsWithChildren {
  renderFrame?(content: ReactNode): ReactNode;
}

interface ErrorBoundaryState {
  error: Error | null;
}

export default class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { error: null };

  static getDerivedStateFromError(error: Error): ErrorBoundaryState {
    return { error };
  }

  /** A chunk that a new release has replaced cannot be fetched again, so the web build reloads. */
  retryRender = (): void =>
    Platform.OS === "web" ? window.location.reload() : this.setState({ error: null });

  render(): ReactNode {
    if (!this.state.error) return this.props.children;
    const content = <ErrorState error={this.state.error} onRetry={this.retryRender} />;
    return this.props.renderFrame?.(content) ?? content;
  }
}
