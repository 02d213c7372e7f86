import { useState, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useLanguage, useStrings } from '@/core/i18n/use-language';
import { wordsFor } from '@/core/i18n/words';
import { useChangeRecord } from '@/core/storage/use-records';
import { AppText } from '@/core/widgets/app-text';
import { useShowBanner } from '@/core/widgets/banner';
import { Button } from '@/core/widgets/button';
import { Dialog } from '@/core/widgets/dialog';
import { Deliberate } from '@/core/widgets/tap';
import type { TripEnds } from '@/features/advice/domain/end';
import { storeEnds } from '@/features/advice/domain/stored-ends';
import { useBundle } from '@/features/network/presentation/use-bundle';

import { savedTripKind, tripKey, type SavedTrip } from '../domain/records';
import { defaultLabelIn, ownNameOf, tripLabelIn } from './trip-words';
import { useStamp } from './use-stamp';

interface Props {
  readonly ends: TripEnds;
  readonly style?: StyleProp<ViewStyle>;
}

export function SaveTripButton({ ends, style }: Props): ReactNode {
  const t = useStrings('favourites');
  const common = useStrings('common');
  const language = useLanguage();
  const bundle = useBundle();
  const changeTrip = useChangeRecord(savedTripKind);
  const showBanner = useShowBanner();
  const stamp = useStamp();
  const [existing, setExisting] = useState<SavedTrip>();
  const key = tripKey({
    fromStationId: ends.from.stationId,
    toStationId: ends.to.stationId,
  });

  const newTrip = (): SavedTrip => ({
    ...stamp(),
    ...storeEnds(bundle, ends),
    label: defaultLabelIn(language, bundle, ends),
    isNamed: false,
  });
  const keepingName = (stored: SavedTrip | undefined): SavedTrip => {
    const label = stored && ownNameOf(bundle, stored);
    return { ...newTrip(), ...(label && { label, isNamed: true }) };
  };
  const confirm = (): void =>
    showBanner({ tone: 'success', text: wordsFor('favourites', 'tripSaved') });
  const dismiss = (): void => setExisting(undefined);

  const save = (): void =>
    void changeTrip(key, (stored) => stored ?? newTrip()).map((before) =>
      before ? setExisting(before) : confirm(),
    );
  const replace = (): void => {
    dismiss();
    void changeTrip(key, keepingName).map(confirm);
  };

  return (
    <>
      <Deliberate>
        <Button
          kind="small"
          label={t('saveTrip')}
          onPress={save}
          style={style}
        />
      </Deliberate>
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
          <AppText>
            {t('alreadySaved', {
              label: tripLabelIn(language, bundle, existing),
            })}
          </AppText>
        </Dialog>
      )}
    </>
  );
}
