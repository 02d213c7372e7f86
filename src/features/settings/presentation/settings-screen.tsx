import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LANGUAGES } from '@/core/domain/language';
import { stringsIn } from '@/core/i18n/strings';
import { useFormats, useLanguage, useStrings } from '@/core/i18n/use-language';
import { useRecords, useRecordStore } from '@/core/storage/use-records';
import { space } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { Divider } from '@/core/widgets/list-row';
import { Note } from '@/core/widgets/note';
import { ScrollingScreen } from '@/core/widgets/screen';
import { SegmentedControl } from '@/core/widgets/segmented-control';
import { TitleSlab } from '@/core/widgets/title-slab';
import { AllServiceNotices } from '@/features/closures/presentation/service-notices';
import { settingsKind, THEMES } from '@/features/preferences/domain/settings';
import {
  useChangeSettings,
  useSetting,
} from '@/features/preferences/presentation/use-settings';
import { RidingLink } from '@/features/riding/presentation/riding-link';
import { useUpdateServices } from '@/features/updates/presentation/use-update-services';

import { DataSettings } from './data-settings';
import { NotificationSettings } from './notification-settings';
import { TripSettings } from './trip-settings';

const LANGUAGE_OPTIONS = LANGUAGES.map((language) => ({
  value: language,
  label: stringsIn(language, 'settings')('ownLanguageName'),
}));

function Section({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View style={styles.section}>
      <AppText role="heading" aria-level={2} size="row" weight="bold">
        {title}
      </AppText>
      {children}
    </View>
  );
}

export function SettingsScreen(): ReactNode {
  const t = useStrings('settings');
  const common = useStrings('common');
  const language = useLanguage();
  const theme = useSetting('theme');
  const changeSettings = useChangeSettings();
  const { status } = useRecords(settingsKind);
  const { load } = useRecordStore(settingsKind);
  const formats = useFormats();
  const { appVersion, bundledDataDate } = useUpdateServices();
  return (
    <ScrollingScreen>
      <TitleSlab title={common('settingsTab')} />
      {status === 'failed' && (
        <Note
          icon="error"
          tone="danger"
          text={t('readFailed')}
          action={{ label: common('tryAgain'), onPress: load }}
        />
      )}
      <Section title={t('language')}>
        <SegmentedControl
          label={t('language')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={(chosen) => changeSettings({ language: chosen })}
        />
      </Section>
      <Section title={common('theme')}>
        <SegmentedControl
          label={common('theme')}
          options={THEMES.map((value) => ({
            value,
            label: common(`${value}Theme`),
          }))}
          value={theme}
          onChange={(chosen) => changeSettings({ theme: chosen })}
        />
      </Section>
      <Section title={t('trips')}>
        <TripSettings />
        <Divider />
        <RidingLink />
      </Section>
      <Section title={t('data')}>
        <DataSettings />
      </Section>
      <Section title={t('notifications')}>
        <NotificationSettings />
        <AllServiceNotices />
      </Section>
      <AppText size="caption" tone="muted" isCentred>
        {t('appVersion', {
          // Part by part, or Persian would show its dots as decimal marks.
          version: appVersion.replace(/\d+/g, formats.digits),
          date: formats.date(bundledDataDate),
        })}
      </AppText>
    </ScrollingScreen>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.snug, marginTop: space.snug },
});
