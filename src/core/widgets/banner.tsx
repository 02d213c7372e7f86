import { createContext, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStrings } from '../i18n/use-language';
import { colours, radius, size, space } from '../theme';
import { useProvided } from '../use-provided';
import { AppText } from './app-text';
import { Icon } from './icon';
import { RoundButton } from './round-button';

interface Message {
  readonly tone: 'success' | 'danger';
  readonly text: string;
}

const SHOWN_MS = { success: 3000, danger: 10_000 };

const ShowContext = createContext<((message: Message) => void) | null>(null);

/** Shows an outcome or a failure at the top, in place of the one before. */
export function useShowBanner(): (message: Message) => void {
  return useProvided(ShowContext);
}

export function BannerHost({ children }: { children: ReactNode }): ReactNode {
  const t = useStrings('common');
  const { top } = useSafeAreaInsets();
  const [message, setMessage] = useState<Message | null>(null);

  useEffect(() => {
    if (!message) return;
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(() => setMessage(null), SHOWN_MS[message.tone]);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <ShowContext value={setMessage}>
      {children}
      {message && (
        <View role="alert" style={[styles.banner, { top: top + space.gutter }]}>
          <Icon
            name={message.tone === 'success' ? 'check-circle' : 'error'}
            size={26}
            colour={colours[message.tone]}
          />
          <AppText
            size="row"
            weight="bold"
            tone={message.tone}
            style={styles.text}
          >
            {message.text}
          </AppText>
          <RoundButton
            icon="close"
            fill="none"
            label={t('close')}
            onPress={() => setMessage(null)}
          />
        </View>
      )}
    </ShowContext>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    alignSelf: 'center',
    width: '93%',
    maxWidth: size.floatingPanel,
    minHeight: 78,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.inner,
    paddingVertical: space.snug,
    paddingStart: space.gutter,
    paddingEnd: space.tight,
    borderWidth: 2,
    borderColor: colours.outline,
    borderRadius: radius.slab,
    backgroundColor: colours.paper,
  },
  text: { flex: 1 },
});
