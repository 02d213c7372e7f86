import type { ReactNode } from 'react';
import { View } from 'react-native';

import { labelIn, nameIn } from '@/core/domain/language';
import { useLanguage, useStrings } from '@/core/i18n/use-language';
import { radius, space, themedStyles } from '@/core/theme';
import { Chip } from '@/core/widgets/chip';
import { ChipStrip } from '@/core/widgets/chip-strip';
import { Icon, knownIcon } from '@/core/widgets/icon';
import { Tap } from '@/core/widgets/tap';
import { oneLinePerNumber } from '@/features/network/domain/lookup';
import { LineBadge } from '@/features/network/presentation/line-badge';
import { useBundle } from '@/features/network/presentation/use-bundle';

import {
  reportedFacilities,
  toggled,
  type StationFilter,
} from '../domain/station-filter';

interface Props {
  readonly filter: StationFilter;
  readonly onChange: (filter: StationFilter) => void;
}

export function FilterChips({ filter, onChange }: Props): ReactNode {
  const styles = useStyles();
  const t = useStrings('stations');
  const bundle = useBundle();
  const language = useLanguage();
  const { lineNumbers, facilityCodes } = filter;
  const toggleLine = (number: number): void =>
    onChange({ ...filter, lineNumbers: toggled(lineNumbers, number) });
  const toggleFacility = (code: string): void =>
    onChange({ ...filter, facilityCodes: toggled(facilityCodes, code) });
  return (
    <View style={styles.strips}>
      <ChipStrip label={t('lineFilter')} inView={8}>
        {oneLinePerNumber(bundle.lines).map((line, at) => {
          const isChosen = lineNumbers.includes(line.number);
          return (
            <Tap
              key={line.id}
              role="checkbox"
              label={nameIn(language, line)}
              aria-checked={isChosen}
              onPress={() => toggleLine(line.number)}
              style={[
                styles.line,
                at > 0 && styles.closer,
                isChosen && styles.chosenLine,
              ]}
            >
              <LineBadge line={line} />
            </Tap>
          );
        })}
      </ChipStrip>
      <ChipStrip label={t('facilityFilter')}>
        {reportedFacilities(bundle).map((facility) => (
          <Chip
            key={facility.code}
            label={labelIn(language, facility)}
            leading={<Icon name={knownIcon(facility.icon)} size={18} />}
            isChosen={facilityCodes.includes(facility.code)}
            onPress={() => toggleFacility(facility.code)}
          />
        ))}
      </ChipStrip>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  strips: { gap: space.snug, paddingBottom: space.tight },
  line: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colours.tint,
    borderRadius: radius.card,
    borderCurve: 'continuous',
    backgroundColor: colours.tint,
  },
  // Seven then fit a 360-wide phone without scrolling.
  closer: { marginStart: -space.tight },
  // A green fill would swallow a green line's badge, so it takes an outline.
  chosenLine: { borderColor: colours.ink, backgroundColor: colours.brandWash },
}));
