import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { useStrings } from '@/core/i18n/use-language';
import { useBackLayer } from '@/core/navigation/back';
import { radius, size, space, themedStyles } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { RoundButton } from '@/core/widgets/round-button';
import type { Side } from '@/features/advice/domain/end';

import { opened, swapped, type TripForm } from '../domain/trip-form';
import { EndField, FIELD_HEIGHT } from './end-field';
import { useForm, useFormStore } from './use-trip-form';

interface Props {
  readonly onSubmit: (side: Side) => void;
}

/** Both ends and Swap. The open field's choices grow inside the card. */
export function EndsCard({ onSubmit }: Props): ReactNode {
  const t = useStrings('planner');
  const styles = useStyles();
  const { edit } = useFormStore();
  const openSide = useForm((form) => form.openSide);
  function finishWith(change: (form: TripForm) => TripForm): void {
    edit(change);
    Keyboard.dismiss();
  }
  useBackLayer(openSide !== null, () =>
    finishWith((form) => opened(form, null)),
  );
  return (
    <View>
      <AppText role="heading" size="caption" style={styles.title}>
        {t('title')}
      </AppText>
      <View style={[styles.card, openSide && styles.open]}>
        <EndField side="from" onSubmit={onSubmit} />
        <View style={styles.divider} />
        <EndField side="to" onSubmit={onSubmit} />
        <RoundButton
          icon="swap-vert"
          fill="none"
          label={t('swap')}
          onPress={() => finishWith(swapped)}
          style={[styles.swap, styles[openSide ?? 'closed']]}
        />
      </View>
    </View>
  );
}

const SWAP_INSET = (FIELD_HEIGHT - size.target) / 2;

const useStyles = themedStyles((colours) => ({
  // The card covers it: only a screen reader needs the screen named.
  title: { position: 'absolute', top: space.gutter, start: space.gutter },
  card: {
    overflow: 'hidden',
    borderWidth: 2,
    borderColor: colours.outline,
    borderRadius: radius.card,
    borderCurve: 'continuous',
    backgroundColor: colours.paper,
  },
  open: { borderColor: colours.ink },
  divider: {
    height: 1,
    marginStart: space.gutter,
    marginEnd: size.target + space.snug,
    backgroundColor: colours.outline,
  },
  // Swap stands beside the closed field, and leaves the open one's end to Clear.
  swap: { position: 'absolute', end: space.tight },
  closed: { top: '50%', marginTop: -size.target / 2 },
  from: { bottom: SWAP_INSET },
  to: { top: SWAP_INSET },
}));
