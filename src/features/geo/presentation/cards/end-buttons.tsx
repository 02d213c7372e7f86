import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useStrings } from '@/core/i18n/use-language';
import { Button } from '@/core/widgets/button';
import { ButtonRow } from '@/core/widgets/button-row';
import { Deliberate } from '@/core/widgets/tap';
import type { End, Side } from '@/features/advice/domain/end';
import { endParams, withQuery } from '@/features/advice/domain/end-link';

interface Props {
  /** Without one the buttons wait, so that the card keeps its height. */
  readonly end: End | undefined;
  /** The field that the rider came to fill. Without one, either can be. */
  readonly choosing: Side | undefined;
}

/** Takes what was picked to the planner. */
export function EndButtons({ end, choosing }: Props): ReactNode {
  const common = useStrings('common');
  const sides: Side[] = choosing ? [choosing] : ['from', 'to'];
  return (
    <Deliberate>
      <ButtonRow>
        {sides.map((side) => (
          <Button
            key={side}
            kind={side === sides.at(-1) ? 'main' : 'tinted'}
            label={common(`${side}Here`)}
            isDisabled={!end}
            onPress={() =>
              end && router.dismissTo(withQuery('/plan', endParams(side, end)))
            }
          />
        ))}
      </ButtonRow>
    </Deliberate>
  );
}
