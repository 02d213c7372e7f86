import { type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStrings } from '@/core/i18n/use-language';
import { radius, size, space, themedStyles, useColours } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { Icon } from '@/core/widgets/icon';
import { Tap } from '@/core/widgets/tap';

const TABS = [
  { route: 'index', icon: 'map', label: 'mapTab' },
  { route: 'plan', icon: 'alt-route', label: 'planTab' },
  { route: 'stations', icon: 'subway', label: 'stationsTab' },
  { route: 'favourites', icon: 'star', label: 'favouritesTab' },
  { route: 'settings', icon: 'settings', label: 'settingsTab' },
] as const;

interface Props {
  readonly openRoute: string;
  readonly onOpen: (route: string) => void;
}

interface TabProps extends Pick<Props, 'onOpen'> {
  readonly tab: (typeof TABS)[number];
  readonly isOpen: boolean;
}

function TabButton({ tab, isOpen, onOpen }: TabProps): ReactNode {
  const colours = useColours();
  const styles = useStyles();
  const label = useStrings('common')(tab.label);
  const tone = isOpen ? 'ink' : 'muted';
  return (
    <Tap
      role="tab"
      label={label}
      aria-selected={isOpen}
      onPress={() => onOpen(tab.route)}
      style={styles.tab}
    >
      <Icon
        name={tab.icon}
        colour={colours[tone]}
        style={[styles.pill, isOpen && styles.openPill]}
      />
      <AppText
        size="caption"
        tone={tone}
        isCentred
        maxFontSizeMultiplier={1.1}
        style={styles.label}
      >
        {label}
      </AppText>
    </Tap>
  );
}

/** Our own, because the stock bar's labels clip Persian letters. */
export function TabBar({ openRoute, onOpen }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View testID="tab-bar" role="tablist" style={styles.tabs}>
        {TABS.map((tab) => (
          <TabButton
            key={tab.route}
            tab={tab}
            isOpen={tab.route === openRoute}
            onOpen={onOpen}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colours.tint,
    backgroundColor: colours.paper,
  },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: size.content },
  tab: {
    flex: 1,
    alignItems: 'center',
    paddingTop: space.snug,
    paddingBottom: space.tight,
  },
  pill: {
    overflow: 'hidden',
    paddingHorizontal: space.gutter,
    paddingVertical: space.hair,
    borderRadius: radius.card,
  },
  openPill: { backgroundColor: colours.brandWash },
  // One height in both languages, or a switch would lay out every tab again.
  label: { fontSize: 12, lineHeight: 20 },
}));
