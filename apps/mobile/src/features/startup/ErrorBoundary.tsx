import { hide as hideSplashScreen } from "expo-splash-screen";
import { Component, type ReactNode } from "react";
import { Button } from "../../components/Button";
import { ErrorScreen } from "./ErrorScreen";

type ErrorBoundaryState = { hasError: boolean };

export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(): void {
    hideSplashScreen();
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <ErrorScreen
        title="Something went wrong"
        message="This screen couldn't be shown. Your data is still safe on this phone."
      >
        <Button label="Try again" onPress={() => this.setState({ hasError: false })} />
      </ErrorScreen>
    );
  }
}
