import { Component, type ReactNode } from "react";

import type { CrashReporter } from "../protocol/crash/CrashReporter";
import { EmptyListMessage } from "./components/EmptyListMessage";
import { ScreenLayout } from "./components/ScreenLayout";
import { ScrollContainer } from "./components/ScrollContainer";

interface RenderErrorBoundaryProps {
  readonly crashReporter: CrashReporter;
  /** Discards the data that could make the next render fail again. */
  readonly onReset: () => void;
  readonly children: ReactNode;
}

export class RenderErrorBoundary extends Component<RenderErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.crashReporter.recordError(error, "render");
  }

  private readonly handleReload = (): void => {
    this.props.onReset();
    this.setState({ hasError: false });
  };

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <ScreenLayout>
        <ScrollContainer>
          <EmptyListMessage
            icon="error"
            iconTone="warning"
            title="Something went wrong"
            message="Farpanel couldn’t show this screen. Your equipment and its alarms aren’t affected."
            action={{ label: "Reload", icon: "refresh", onPress: this.handleReload }}
          />
        </ScrollContainer>
      </ScreenLayout>
    );
  }
}
