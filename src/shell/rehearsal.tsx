import {
  Activity,
  Component,
  Suspense,
  use,
  useState,
  type ReactNode,
} from 'react';

interface Props {
  readonly onDone: () => void;
  readonly children: ReactNode;
}

/**
 * Renders its children and throws them away, which loads and compiles their
 * code. React does hidden work in slices, and breaks off for any tap. Nothing
 * is mounted and no effect runs, because the last child waits for ever.
 */
export class Rehearsal extends Component<Props, { hasFailed: boolean }> {
  state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  componentDidCatch(): void {
    this.props.onDone();
  }

  render(): ReactNode {
    if (this.state.hasFailed) return null;
    return (
      <Activity mode="hidden">
        <Suspense>
          {this.props.children}
          <Curtain onReached={this.props.onDone} />
        </Suspense>
      </Activity>
    );
  }
}

function Curtain({ onReached }: { onReached: () => void }): null {
  const [never] = useState(() => ({ then: () => void setTimeout(onReached) }));
  return use(never as unknown as Promise<null>);
}
