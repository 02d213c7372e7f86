import { type ReactNode } from 'react';

import { boxesMeet, grown, holds, type Box } from '../../domain/geometry';
import type { Scene } from '../../domain/scene';
import { SceneShapes } from './scene-shapes';
import { LineNumber, MapName } from './scene-text';

interface Props {
  readonly scene: Scene;
  /** Nothing outside it is drawn. */
  readonly window: Box;
}

/** Draws at the scene's own coordinates, in a left-to-right parent. */
export function SceneDrawing({ scene, window }: Props): ReactNode {
  if (window.right <= window.left || window.bottom <= window.top) return null;
  const near = grown(window, 12);
  return (
    <>
      <SceneShapes scene={scene} window={window} />
      {scene.badges
        .filter((badge) => holds(near, badge))
        .map((badge) => (
          <LineNumber key={badge.id} badge={badge} />
        ))}
      {scene.labels
        .filter(({ box }) => boxesMeet(window, box))
        .map((label) => (
          <MapName
            isStation
            key={label.stationId}
            label={label}
            lettering={scene.lettering}
          />
        ))}
      {scene.captions
        ?.filter(({ box }) => boxesMeet(window, box))
        .map((caption) => (
          <MapName
            key={`${caption.box.left} ${caption.box.top}`}
            isStation={false}
            label={caption}
            lettering={scene.captionLettering ?? scene.lettering}
          />
        ))}
    </>
  );
}
