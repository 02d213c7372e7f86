import { Navigator, type StackNavigationState } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Scene } from './scene';
import { Stage, StageSlot } from './stage';

/**
 * A navigator's screens, each drawn once it is shown or prefetched. The stock
 * views ready headers and animations that no screen has, in commits of their own.
 */
export function Scenes(): ReactNode {
  const { state, descriptors, describe, NavigationContent } =
    Navigator.useContext();
  const { preloadedRoutes = [] } = state as Partial<
    StackNavigationState<never>
  >;
  return (
    <NavigationContent>
      <Stage>
        {[...state.routes, ...preloadedRoutes].map((route, index) => (
          <LazyScene
            key={route.key}
            isShown={index === state.index}
            isPrefetched={index >= state.routes.length}
          >
            {(descriptors[route.key] ?? describe(route, true)).render()}
          </LazyScene>
        ))}
      </Stage>
    </NavigationContent>
  );
}

interface SceneProps {
  readonly isShown: boolean;
  readonly isPrefetched: boolean;
  readonly children: ReactNode;
}

function LazyScene({ isShown, isPrefetched, children }: SceneProps): ReactNode {
  const isWanted = isShown || isPrefetched;
  const [isDrawn, setIsDrawn] = useState(isWanted);
  if (isWanted && !isDrawn) setIsDrawn(true);
  if (!isDrawn) return null;
  return (
    <StageSlot isShown={isShown}>
      <Scene isOnTop={isShown}>{children}</Scene>
    </StageSlot>
  );
}
