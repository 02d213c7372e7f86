import type { ReactNode } from 'react';
import { View } from 'react-native';

import { nameIn } from '@/core/domain/language';
import { useLanguage, useStrings } from '@/core/i18n/use-language';
import { radius, space, themedStyles } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { Icon } from '@/core/widgets/icon';
import type { Today } from '@/features/network/presentation/use-today';

import type { Board } from '../domain/boards';
import { EXPRESS_ICON } from './marks-key';
import { useOutlookWords } from './use-outlook-words';

interface Props {
  readonly board: Board;
  readonly now: Today;
}

/** The answer that most riders open the Timetable for, whichever day is below. */
export function NextTrainCard({ board, now }: Props): ReactNode {
  const t = useStrings('timetable');
  const styles = useStyles();
  const language = useLanguage();
  const { kind, towards, headline, detail, isExpress } =
    useOutlookWords(now)(board);
  const hasTrain = kind === 'countdown' || kind === 'clockTime';
  return (
    <View
      accessible
      style={[
        styles.card,
        kind === 'countdown' && styles.soon,
        kind === 'shut' && styles.shut,
      ]}
    >
      <AppText size="detail">
        {hasTrain
          ? t('nextTowards', { station: nameIn(language, board.towards) })
          : towards}
      </AppText>
      <View style={styles.headline}>
        <AppText
          size={hasTrain ? 'title' : 'row'}
          weight="bold"
          style={styles.text}
        >
          {headline}
        </AppText>
        {isExpress && <Icon name={EXPRESS_ICON} />}
      </View>
      {detail !== '' && <AppText size="detail">{detail}</AppText>}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  card: {
    paddingVertical: space.snug,
    paddingHorizontal: space.gutter,
    borderRadius: radius.slab,
    borderCurve: 'continuous',
    backgroundColor: colours.faintTint,
  },
  headline: { flexDirection: 'row', alignItems: 'center', gap: space.hair },
  text: { flexShrink: 1 },
  soon: { backgroundColor: colours.brandWash },
  shut: { backgroundColor: colours.dangerWash },
}));
