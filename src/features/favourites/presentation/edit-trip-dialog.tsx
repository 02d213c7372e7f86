import { useState, type ReactNode } from 'react';

import { useLanguage, useStrings } from '@/core/i18n/use-language';
import { useRecordStore } from '@/core/storage/use-records';
import { AppText } from '@/core/widgets/app-text';
import { Button } from '@/core/widgets/button';
import { Dialog } from '@/core/widgets/dialog';
import { TextBox } from '@/core/widgets/text-box';
import { useBundle } from '@/features/network/presentation/use-bundle';

import { savedTripKind, tripKey, type SavedTrip } from '../domain/records';
import {
  MAX_LABEL_LENGTH,
  readLabel,
  type LabelFault,
} from '../domain/trip-label';
import { tripLabelIn } from './trip-words';

interface Props {
  readonly trip: SavedTrip;
  readonly onDelete: () => void;
  readonly onClose: () => void;
}

/** Renames a trip, and does what the swipe does. */
export function EditTripDialog({ trip, onDelete, onClose }: Props): ReactNode {
  const t = useStrings('favourites');
  const common = useStrings('common');
  const writeFailed = useStrings('settings')('writeFailed');
  const trips = useRecordStore(savedTripKind);
  const shown = tripLabelIn(useLanguage(), useBundle(), trip);
  const [typed, setTyped] = useState(shown);
  const [fault, setFault] = useState<LabelFault | 'writeFailed'>();
  const [isAsking, setIsAsking] = useState(false);

  // A failure shows here, with the text kept, as the banner would be behind us.
  const save = (): void =>
    void readLabel(typed)
      .asyncAndThen((label) =>
        trips.change(tripKey(trip), (stored) =>
          label === shown
            ? stored
            : { ...(stored ?? trip), label, isNamed: true },
        ),
      )
      .match(onClose, setFault);

  if (isAsking) {
    const keep = (): void => setIsAsking(false);
    return (
      <Dialog
        title={t('discardTitle')}
        onDismiss={keep}
        buttons={[
          <Button
            key="discard"
            kind="destructive"
            label={t('discard')}
            onPress={onClose}
          />,
          <Button key="keep" label={t('keepEditing')} onPress={keep} />,
        ]}
      />
    );
  }
  return (
    <Dialog
      title={t('editTitle')}
      // Android's back button is easily pressed twice to close the keyboard.
      onDismiss={typed === shown ? onClose : () => setIsAsking(true)}
      buttons={[
        <Button
          key="delete"
          kind="destructive"
          label={t('delete')}
          onPress={() => {
            onClose();
            onDelete();
          }}
        />,
        <Button key="cancel" label={common('cancel')} onPress={onClose} />,
        <Button key="save" kind="main" label={t('save')} onPress={save} />,
      ]}
    >
      <AppText aria-hidden size="detail" tone="muted">
        {t('tripName')}
      </AppText>
      <TextBox
        autoFocus
        selectTextOnFocus
        label={t('tripName')}
        value={typed}
        // Well over the limit, so that a pasted name is refused and not cut.
        maxLength={MAX_LABEL_LENGTH * 10}
        returnKeyType="done"
        // The keyboard stays when the name is refused. The web has no `submitBehavior`.
        blurOnSubmit={false}
        onChangeText={(text) => {
          setTyped(text);
          setFault(undefined);
        }}
        onSubmitEditing={save}
      />
      {fault && (
        <AppText role="alert" aria-live="polite" size="detail" tone="danger">
          {fault === 'writeFailed'
            ? writeFailed
            : t(fault, { limit: MAX_LABEL_LENGTH })}
        </AppText>
      )}
    </Dialog>
  );
}
