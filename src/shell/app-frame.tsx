import { LocaleProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { directionOf, type Language } from '@/core/domain/language';
import { LanguageContext } from '@/core/i18n/use-language';
import { useDocumentLanguage } from '@/core/platform/use-document-language';
import { colours } from '@/core/theme';
import { BannerHost } from '@/core/widgets/banner';
import { DirectionView } from '@/core/widgets/direction-view';

interface Props {
  readonly language: Language;
  readonly children: ReactNode;
}

/** Gives every screen its language, direction, gestures and banner. */
export function AppFrame({ language, children }: Props): ReactNode {
  useDocumentLanguage(language);
  return (
    <LanguageContext value={language}>
      <LocaleProvider direction={directionOf(language)}>
        <StatusBar style="dark" />
        <GestureHandlerRootView style={styles.frame}>
          <DirectionView style={styles.frame}>
            <BannerHost>{children}</BannerHost>
          </DirectionView>
        </GestureHandlerRootView>
      </LocaleProvider>
    </LanguageContext>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colours.paper },
});
