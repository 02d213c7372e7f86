import {
  DarkTheme,
  DefaultTheme,
  LocaleProvider,
  ThemeProvider,
  type Theme as RouterTheme,
} from 'expo-router';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { directionOf, type Language } from '@/core/domain/language';
import { LanguageContext } from '@/core/i18n/use-language';
import { SystemChrome } from '@/core/platform/system-chrome';
import { useDocumentLanguage } from '@/core/platform/use-document-language';
import { palettes, SchemeContext, type Scheme } from '@/core/theme';
import { BannerHost } from '@/core/widgets/banner';
import { DirectionView } from '@/core/widgets/direction-view';
import type { Theme } from '@/features/preferences/domain/settings';

import { touchWatchProps } from './when-idle';

interface Props {
  readonly language: Language;
  readonly theme: Theme;
  readonly children: ReactNode;
}

/** The navigators paint this behind a screen that slides. */
const onPaper = (stock: RouterTheme, scheme: Scheme): RouterTheme => ({
  ...stock,
  colors: { ...stock.colors, background: palettes[scheme].paper },
});

const ROUTER_THEMES = {
  light: onPaper(DefaultTheme, 'light'),
  dark: onPaper(DarkTheme, 'dark'),
};

/** Gives every screen its language, direction, colours and banner. */
export function AppFrame({ language, theme, children }: Props): ReactNode {
  useDocumentLanguage(language);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;
  return (
    <LanguageContext value={language}>
      <SchemeContext value={scheme}>
        <SystemChrome isChosen={theme !== 'system'} />
        <ThemeProvider value={ROUTER_THEMES[scheme]}>
          <LocaleProvider direction={directionOf(language)}>
            <DirectionView
              {...touchWatchProps}
              style={{ flex: 1, backgroundColor: palettes[scheme].paper }}
            >
              <BannerHost>{children}</BannerHost>
            </DirectionView>
          </LocaleProvider>
        </ThemeProvider>
      </SchemeContext>
    </LanguageContext>
  );
}
