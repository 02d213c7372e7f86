import { Navigator, type StackNavigationState } from 'expo-router';
import { useState, type CSSProperties, type ReactNode } from 'react';

import { Scene } from './scene';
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

/**
 * A navigator's screens, each drawn once it is shown or prefetched. The stock
 * views measure the page and ready headers and animations that no screen has.
 */
export function WebScenes(): ReactNode {
  const { state, descriptors, describe, NavigationContent } =
    Navigator.useContext();
  const { preloadedRoutes = [] } = state as Partial<
    StackNavigationState<never>
  >;
  return (
    <NavigationContent>
      <div style={stage}>
        {[...state.routes, ...preloadedRoutes].map((route, index) => (
          <WebScene
            key={route.key}
            isShown={index === state.index}
            isPrefetched={index >= state.routes.length}
          >
            {(descriptors[route.key] ?? describe(route, true)).render()}
          </WebScene>
        ))}
      </div>
    </NavigationContent>
  );
}

interface SceneProps {
  readonly isShown: boolean;
  readonly isPrefetched: boolean;
  readonly children: ReactNode;
}

function WebScene({ isShown, isPrefetched, children }: SceneProps): ReactNode {
  const isWanted = isShown || isPrefetched;
  const [isDrawn, setIsDrawn] = useState(isWanted);
  if (isWanted && !isDrawn) setIsDrawn(true);
  const scene = useSceneFocus(isShown);
  if (!isDrawn) return null;
  return (
    <div ref={scene} style={isShown ? shown : hidden}>
      <Scene isOnTop={isShown}>{children}</Scene>
    </div>
  );
}
