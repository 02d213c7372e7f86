import type { ReactNode } from 'react';

import { useLanguage } from '@/core/i18n/use-language';
import { findStation } from '@/features/network/domain/lookup';
import { useBundle } from '@/features/network/presentation/use-bundle';

import { diagramOf } from '../domain/diagram';
import type { Size } from '../domain/geometry';
import { networkPicture } from '../domain/network-picture';
import type { Picture } from '../domain/scene';
import { StillMap } from './still-map';

interface Props {
  readonly fromId?: string;
  readonly toId?: string;
}

/** The whole network behind a form, with the form's stations marked. */
export function NetworkBackdrop({ fromId, toId }: Props): ReactNode {
  const language = useLanguage();
  const bundle = useBundle();
  const diagram = diagramOf(bundle);
  const ids = [fromId, toId].flatMap((id) => findStation(bundle, id)?.id ?? []);
  const pictureFor = (size: Size): Picture =>
    networkPicture(diagram, size, language, ids);
  return <StillMap pictureFor={pictureFor} marks={ids.map(diagram.stopOf)} />;
}
