import { Component, type ReactNode } from 'react';
import { errorMessage } from '@/utils/errorMessage';

interface CrashGuardProps {
  fallback: (message: string, retry: () => void) => ReactNode;
  children: ReactNode;
}

interface CrashGuardState {
  message: string | null;
}

/** Keeps a crash inside one screen or overlay, so that the map flies on. */
export class CrashGuard extends Component<CrashGuardProps, CrashGuardState> {
  state: CrashGuardState = { message: null };

  static getDerivedStateFromError(error: unknown): CrashGuardState {
    return { message: errorMessage(error) };
  }

  private readonly retry = (): void => this.setState({ message: null });

  render(): ReactNode {
    const { message } = this.state;
    return message === null ? this.props.children : this.props.fallback(message, this.retry);
  }
}
