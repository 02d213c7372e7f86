import type { CSSProperties, ReactNode } from 'react';

import { useSceneFocus } from './use-scene-focus';

const stage: CSSProperties = { position: 'relative', flex: 1 };
const shown: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
  contain: 'strict',
};
// Unlike `display: none`, this keeps a screen's layout and scroll position.
const hidden: CSSProperties = {
  ...shown,
  contentVisibility: 'hidden',
  visibility: 'hidden',
};

export function Stage({ children }: { children: ReactNode }): ReactNode {
  return <div style={stage}>{children}</div>;
}

export function StageSlot({
  isShown,
  children,
}: {
  isShown: boolean;
  children: ReactNode;
}): ReactNode {
  return (
    <div ref={useSceneFocus(isShown)} style={isShown ? shown : hidden}>
      {children}
    </div>
  );
}
