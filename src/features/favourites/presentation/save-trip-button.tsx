import { useState, type ReactNode } from 'react';

import { nameIn } from '@/core/domain/language';
import { useLanguage, useStrings } from '@/core/i18n/use-language';
import { wordsFor } from '@/core/i18n/words';
import { useChangeRecord } from '@/core/storage/use-records';
import { AppText } from '@/core/widgets/app-text';
import { useShowBanner } from '@/core/widgets/banner';
import { Button } from '@/core/widgets/button';
import { Dialog } from '@/core/widgets/dialog';
import { stationOf } from '@/features/network/domain/lookup';
import { useBundle } from '@/features/network/presentation/use-bundle';

import {
  savedTripKind,
  tripKey,
  type SavedTrip,
  type TripPair,
} from '../domain/records';
import { defaultLabel } from '../domain/trip-label';
import { useStamp } from './use-stamp';

export function SaveTripButton({
  fromStationId,
  toStationId,
}: TripPair): ReactNode {
  const t = useStrings('favourites');
  const common = useStrings('common');
  const language = useLanguage();
  const bundle = useBundle();
  const changeTrip = useChangeRecord(savedTripKind);
  const showBanner = useShowBanner();
  const stamp = useStamp();
  const [existing, setExisting] = useState<SavedTrip>();
  const key = tripKey({ fromStationId, toStationId });

  const newTrip = (): SavedTrip => ({
    ...stamp(),
    fromStationId,
    toStationId,
    label: defaultLabel(
      nameIn(language, stationOf(bundle, fromStationId)),
      nameIn(language, stationOf(bundle, toStationId)),
      (from, to) => t('fromTo', { from, to }),
    ),
  });
  const confirm = (): void =>
    showBanner({ tone: 'success', text: wordsFor('favourites', 'tripSaved') });
  const dismiss = (): void => setExisting(undefined);

  const save = (): void =>
    void changeTrip(key, (stored) => stored ?? newTrip()).map((before) =>
      before ? setExisting(before) : confirm(),
    );
  const replace = (): void => {
    dismiss();
    void changeTrip(key, newTrip).map(confirm);
  };

  return (
    <>
      <Button icon="bookmark-border" label={t('saveTrip')} onPress={save} />
      {existing && (
        <Dialog
          title={t('replaceTitle')}
          onDismiss={dismiss}
          buttons={[
            <Button key="cancel" label={common('cancel')} onPress={dismiss} />,
            <Button
              key="replace"
              kind="main"
              label={t('replace')}
              onPress={replace}
            />,
          ]}
        >
          <AppText>{t('alreadySaved', { label: existing.label })}</AppText>
        </Dialog>
      )}
    </>
  );
}
