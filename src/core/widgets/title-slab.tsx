import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStrings } from '../i18n/use-language';
import { colours, radius, space } from '../theme';
import { AppText } from './app-text';
import { RoundButton } from './round-button';

interface Props {
  readonly title: string;
  readonly hasBackButton?: boolean;
  /** Round buttons, filled with paper, at the slab's end. */
  readonly actions?: ReactNode;
  /** Smaller lines under the title. */
  readonly children?: ReactNode;
  /** Lines that need the slab's whole width. */
  readonly footer?: ReactNode;
}

const LONG_TITLE_LENGTH = 18;

/** A screen opened from a link has nothing behind it, so it goes home. */
function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function TitleSlab({
  title,
  hasBackButton = false,
  actions,
  children,
  footer,
}: Props): ReactNode {
  const t = useStrings('common');
  return (
    <View style={styles.slab}>
      <View style={styles.head}>
        {hasBackButton && (
          <RoundButton
            icon="chevron-left"
            label={t('back')}
            fill="paper"
            onPress={goBack}
          />
        )}
        <View style={styles.text}>
          <AppText
            role="heading"
            size={title.length > LONG_TITLE_LENGTH ? 'heading' : 'title'}
            weight="bold"
            maxFontSizeMultiplier={1.5}
          >
            {title}
          </AppText>
          {children}
        </View>
        {actions && <View style={styles.actions}>{actions}</View>}
      </View>
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  slab: {
    minHeight: 78,
    justifyContent: 'center',
    gap: space.inner,
    padding: space.gutter,
    borderRadius: radius.slab,
    borderCurve: 'continuous',
    backgroundColor: colours.tint,
  },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.inner },
  footer: { gap: space.hair },
  text: { flex: 1, gap: space.hair },
  actions: { flexDirection: 'row', gap: space.snug },
});
