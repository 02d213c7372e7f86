import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { radius, space, themedStyles } from '../theme';
import { AppText } from './app-text';
import { Tap } from './tap';

interface Props<Value> {
  /** Names the whole group for a screen reader. */
  readonly label: string;
  readonly options: readonly { value: Value; label: string }[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
  /** Tabs switch what is shown below; radios set a value. */
  readonly role?: 'radio' | 'tab';
}

const LARGE_FONT_SCALE = 1.15;

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  role = 'radio',
}: Props<Value>): ReactNode {
  const styles = useStyles();
  const chosenState = role === 'tab' ? 'aria-selected' : 'aria-checked';
  const isTextLarge = useWindowDimensions().fontScale > LARGE_FONT_SCALE;
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={styles.track}
    >
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Tap
            key={option.value}
            role={role}
            label={option.label}
            {...{ [chosenState]: isChosen }}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              !isTextLarge && styles.equal,
              isChosen && styles.thumb,
            ]}
          >
            <AppText
              size="caption"
              weight={isChosen ? 'bold' : 'regular'}
              isCentred
            >
              {option.label}
            </AppText>
          </Tap>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  track: {
    flexDirection: 'row',
    // Only very large text wraps the segments; ordinary labels wrap inside.
    flexWrap: 'wrap',
    borderRadius: radius.card,
    borderCurve: 'continuous',
    backgroundColor: colours.tint,
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    padding: space.hair,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.card,
    borderCurve: 'continuous',
  },
  equal: { flexBasis: 0, minWidth: 'auto' },
  thumb: { borderColor: colours.ink, backgroundColor: colours.paper },
}));
