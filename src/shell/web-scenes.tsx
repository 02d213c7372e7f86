import { Navigator } from 'expo-router';
import { useState, type CSSProperties, type ReactNode } from 'react';

import { HeldLanguage } from './held-language';

const column: CSSProperties = { display: 'flex', flexDirection: 'column' };
const stage: CSSProperties = { position: 'relative', flex: 1 };
const shown: CSSProperties = {
  ...column,
  position: 'absolute',
  inset: 0,
  contain: 'strict',
};
// Unlike `display: none`, this keeps a screen's layout and scroll position.
const hidden: CSSProperties = {
  ...shown,
  contentVisibility: 'hidden',
  visibility: 'hidden',
};

/**
 * The screens of a navigator, each drawn from its first showing. The stock
 * views measure the page and ready headers and animations that no screen has.
 */
export function WebScenes(): ReactNode {
  const { state, descriptors, NavigationContent } = Navigator.useContext();
  return (
    <NavigationContent>
      <div style={stage}>
        {state.routes.map(({ key }, index) => (
          <Scene key={key} isShown={index === state.index}>
            {descriptors[key].render()}
          </Scene>
        ))}
      </div>
    </NavigationContent>
  );
}

function Scene(props: { isShown: boolean; children: ReactNode }): ReactNode {
  const [hasShown, setHasShown] = useState(props.isShown);
  if (props.isShown && !hasShown) setHasShown(true);
  return (
    hasShown && (
      <div style={props.isShown ? shown : hidden}>
        <HeldLanguage {...props} />
      </div>
    )
  );
}
