import { memo, useEffect, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { useStrings } from '@/core/i18n/use-language';
import { Button } from '@/core/widgets/button';
import { ButtonRow } from '@/core/widgets/button-row';
import { FieldError } from '@/core/widgets/field-error';
import { useNearestStation } from '@/features/location/presentation/use-nearest-station';

import { filled, swapped } from '../domain/trip-form';
import { useFormStore } from './use-trip-form';

export const FieldActions = memo(function FieldActions(): ReactNode {
  const t = useStrings('planner');
  const { edit, read, subscribe } = useFormStore();
  const { status, start, cancel } = useNearestStation();

  // What the rider puts in From ends the search, and its failure for good.
  useEffect(() => {
    if (status === 'idle') return;
    const { end, text } = read().from;
    return subscribe(() => {
      if (read().from.end !== end || read().from.text !== text) cancel();
    });
  }, [status, cancel, read, subscribe]);

  function fillFromLocation(): void {
    start(({ station }) =>
      edit((form) =>
        filled(form, 'from', {
          kind: 'rider',
          stationId: station.id,
        }),
      ),
    );
  }

  function swap(): void {
    edit(swapped);
    Keyboard.dismiss();
  }

  return (
    <>
      <ButtonRow>
        <Button
          kind="small"
          icon="my-location"
          label={t('nearestStation')}
          isBusy={status === 'searching'}
          onPress={fillFromLocation}
        />
        <Button
          kind="small"
          icon="swap-vert"
          label={t('swap')}
          onPress={swap}
        />
      </ButtonRow>
      {status === 'failed' && <FieldError text={t('locationUnavailable')} />}
    </>
  );
});
