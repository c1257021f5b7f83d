import { hide as hideSplashScreen } from "expo-splash-screen";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { Component, type PropsWithChildren } from "react";
import { EmptyState } from "./EmptyState";
import { Screen } from "./Screen";

type State = { hasError: boolean };

/** Replaces a tree that threw while rendering with a screen that mounts it again. */
export class ErrorBoundary extends Component<PropsWithChildren, State> {
  state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  // An error in the first render precedes the effect that hides the splash screen.
  componentDidCatch() {
    hideSplashScreen();
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <EmptyState
          icon={TriangleAlert}
          title="Something went wrong"
          message="Kithline ran into a problem. Your chats are still here."
          action={{ label: "Try again", onPress: () => this.setState({ hasError: false }) }}
        />
      </Screen>
    );
  }
}
