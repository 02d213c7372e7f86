import type { ReactNode } from 'react';
import { View } from 'react-native';

import { labelIn, nameIn } from '@/core/domain/language';
import { useLanguage, useStrings } from '@/core/i18n/use-language';
import { radius, space, themedStyles } from '@/core/theme';
import { Chip } from '@/core/widgets/chip';
import { ChipStrip } from '@/core/widgets/chip-strip';
import { Icon, knownIcon } from '@/core/widgets/icon';
import { Tap } from '@/core/widgets/tap';
import type { Facility, Line } from '@/features/network/domain/bundle';
import { oneLinePerNumber } from '@/features/network/domain/lookup';
import { LineBadge } from '@/features/network/presentation/line-badge';
import { useBundle } from '@/features/network/presentation/use-bundle';

import {
  reportedFacilities,
  toggled,
  type StationFilter,
} from '../domain/station-filter';

/** A change is given as a step from the old filter, so that a tap redraws only its chip. */
export type FilterChange = (
  change: (filter: StationFilter) => StationFilter,
) => void;

interface Props {
  readonly filter: StationFilter;
  readonly onChange: FilterChange;
}

export function FilterChips({ filter, onChange }: Props): ReactNode {
  const styles = useStyles();
  const t = useStrings('stations');
  const bundle = useBundle();
  return (
    <View style={styles.strips}>
      <ChipStrip label={t('lineFilter')}>
        {oneLinePerNumber(bundle.lines).map((line, at) => (
          <LineChip
            key={line.id}
            line={line}
            isFirst={at === 0}
            isChosen={filter.lineNumbers.includes(line.number)}
            onChange={onChange}
          />
        ))}
      </ChipStrip>
      <ChipStrip label={t('facilityFilter')}>
        {reportedFacilities(bundle).map((facility) => (
          <FacilityChip
            key={facility.code}
            facility={facility}
            isChosen={filter.facilityCodes.includes(facility.code)}
            onChange={onChange}
          />
        ))}
      </ChipStrip>
    </View>
  );
}

interface ChipProps {
  readonly isChosen: boolean;
  readonly onChange: FilterChange;
}

function LineChip({
  line,
  isFirst,
  isChosen,
  onChange,
}: ChipProps & { line: Line; isFirst: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <Tap
      role="checkbox"
      label={nameIn(useLanguage(), line)}
      aria-checked={isChosen}
      onPress={() =>
        onChange((old) => ({
          ...old,
          lineNumbers: toggled(old.lineNumbers, line.number),
        }))
      }
      style={[
        styles.line,
        !isFirst && styles.closer,
        isChosen && styles.chosenLine,
      ]}
    >
      <LineBadge line={line} />
    </Tap>
  );
}

function FacilityChip({
  facility,
  isChosen,
  onChange,
}: ChipProps & { facility: Facility }): ReactNode {
  return (
    <Chip
      label={labelIn(useLanguage(), facility)}
      leading={<Icon name={knownIcon(facility.icon)} size={18} />}
      isChosen={isChosen}
      onPress={() =>
        onChange((old) => ({
          ...old,
          facilityCodes: toggled(old.facilityCodes, facility.code),
        }))
      }
    />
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
