import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { labelIn, nameIn } from '@/core/domain/language';
import { useFormats, useLanguage, useStrings } from '@/core/i18n/use-language';
import { space } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { ScrollingScreen } from '@/core/widgets/screen';
import { TitleSlab } from '@/core/widgets/title-slab';
import type { DayType } from '@/features/network/domain/day-type';
import { DayPicker } from '@/features/network/presentation/day-picker';
import { useBundle } from '@/features/network/presentation/use-bundle';
import { useToday } from '@/features/network/presentation/use-today';

import { LineHours } from './line-hours';

export function RidingScreen(): ReactNode {
  const t = useStrings('riding');
  const language = useLanguage();
  const formats = useFormats();
  const { lines, ridingFacts = [] } = useBundle();
  const today = useToday();
  const [chosenDay, setChosenDay] = useState<DayType>();
  const dayType = chosenDay ?? today.dayType;
  return (
    <ScrollingScreen>
      <TitleSlab hasBackButton title={t('title')} />
      {ridingFacts.map((fact) => (
        <View key={fact.nameEn} style={styles.section}>
          <AppText role="heading" aria-level={2} size="row" weight="bold">
            {nameIn(language, fact)}
          </AppText>
          <AppText size="detail">{labelIn(language, fact)}</AppText>
          <AppText size="caption" tone="muted">
            {t('reported', { date: formats.date(fact.reportedOn) })}
          </AppText>
        </View>
      ))}
      <AppText role="heading" aria-level={2} size="heading" weight="bold">
        {t('hours')}
      </AppText>
      <DayPicker value={dayType} onChange={setChosenDay} />
      {[...lines]
        .sort((a, b) => a.number - b.number)
        .map((line) => (
          <LineHours key={line.id} line={line} dayType={dayType} />
        ))}
      <AppText size="caption" tone="muted">
        {t('wholeLine')}
      </AppText>
    </ScrollingScreen>
  );
}

const styles = StyleSheet.create({ section: { gap: space.hair } });
