import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLanguage, useStrings } from '../i18n/use-language';
import type { Words } from '../i18n/words';
import { radius, size, space, themedStyles, useColours } from '../theme';
import { useProvided } from '../use-provided';
import { AppText } from './app-text';
import { Button } from './button';
import { Icon } from './icon';
import { RoundButton } from './round-button';
import { Deliberate } from './tap';

interface Message {
  readonly tone: 'success' | 'danger';
  readonly text: Words;
  /** Such as Undo. Pressing it closes the banner. */
  readonly action?: { readonly label: Words; onPress(): void };
}

/** Clear of the tab bar or a screen's actions. At the top it would cover Back. */
const ABOVE_BAR = 80;

const GLANCE_MS = 3000;
/** For a failure, or to decide on an action. */
const READING_MS = 10_000;

const SetMessageContext = createContext<Dispatch<
  SetStateAction<Message | null>
> | null>(null);

/** Shows an outcome near the foot, in place of the one before. */
export function useShowBanner(): (message: Message) => void {
  return useProvided(SetMessageContext);
}

/** A failure to show, and to withdraw once a later try has worked. */
export function useFailureBanner(text: Words): {
  show(): void;
  withdraw(): void;
} {
  const setMessage = useProvided(SetMessageContext);
  return useMemo(
    () => ({
      show: () => setMessage({ tone: 'danger', text }),
      withdraw: () =>
        setMessage((shown) => (shown?.text === text ? null : shown)),
    }),
    [setMessage, text],
  );
}

export function BannerHost({ children }: { children: ReactNode }): ReactNode {
  const colours = useColours();
  const styles = useStyles();
  const t = useStrings('common');
  const language = useLanguage();
  const { bottom } = useSafeAreaInsets();
  const [message, setMessage] = useState<Message | null>(null);
  const text = message?.text(language);

  useEffect(() => {
    if (!message || !text) return;
    AccessibilityInfo.announceForAccessibility(text);
    const isBrief = message.tone === 'success' && !message.action;
    const timer = setTimeout(
      () => setMessage(null),
      isBrief ? GLANCE_MS : READING_MS,
    );
    return () => clearTimeout(timer);
  }, [message, text]);

  return (
    <SetMessageContext value={setMessage}>
      {children}
      {message && (
        <View
          role="alert"
          style={[styles.banner, { bottom: bottom + ABOVE_BAR }]}
        >
          <Icon
            name={message.tone === 'success' ? 'check-circle' : 'error'}
            size={26}
            colour={colours[message.tone]}
          />
          <Deliberate>
            <View style={styles.text}>
              <AppText
                size="row"
                weight="bold"
                tone={message.tone}
                maxFontSizeMultiplier={1.4}
                style={styles.words}
              >
                {text}
              </AppText>
              {message.action && (
                <Button
                  kind="small"
                  label={message.action.label(language)}
                  onPress={() => {
                    setMessage(null);
                    message.action?.onPress();
                  }}
                />
              )}
            </View>
            <RoundButton
              icon="close"
              fill="none"
              label={t('close')}
              onPress={() => setMessage(null)}
            />
          </Deliberate>
        </View>
      )}
    </SetMessageContext>
  );
}

const useStyles = themedStyles((colours) => ({
  banner: {
    position: 'absolute',
    alignSelf: 'center',
    width: '93%',
    maxWidth: size.floatingPanel,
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
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.snug,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
}));
