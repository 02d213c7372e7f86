import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radius, space, themedStyles, useColours } from '../theme';
import { AppText } from './app-text';
import { Disc } from './disc';
import type { IconName } from './icon';
import { ListRow } from './list-row';
import { Tap } from './tap';

interface Props {
  readonly icon: IconName;
  readonly label: string;
  readonly isOn: boolean;
  readonly onChange: (isOn: boolean) => void;
}

/** The whole row is the switch. The stock one ignores the app's own direction. */
export function ToggleRow({ icon, label, isOn, onChange }: Props): ReactNode {
  const colours = useColours();
  const styles = useStyles();
  return (
    <Tap
      role="switch"
      label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <ListRow
        leading={<Disc icon={icon} />}
        trailing={
          <View style={[styles.track, isOn && styles.on]}>
            <Disc
              icon={isOn ? 'check' : 'close'}
              colour={colours.paper}
              diameter={26}
            />
          </View>
        }
      >
        <AppText size="row">{label}</AppText>
      </ListRow>
    </Tap>
  );
}

const useStyles = themedStyles((colours) => ({
  track: {
    width: 54,
    flexDirection: 'row',
    padding: space.hair + 1,
    borderRadius: radius.round,
    backgroundColor: colours.muted,
  },
  on: { justifyContent: 'flex-end', backgroundColor: colours.success },
}));
