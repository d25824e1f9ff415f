import { Component, type ReactNode } from "react";

interface GuardProps {
  children: ReactNode;
  instead: (retry: () => void) => ReactNode;
}

/** Keeps a failure to the part inside, so that the link and position sharing run on. */
export class Guard extends Component<GuardProps, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override render(): ReactNode {
    const { children, instead } = this.props;
    return this.state.crashed ? instead(() => this.setState({ crashed: false })) : children;
  }
}
