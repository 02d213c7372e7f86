import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Vazirmatn_400Regular } from '@expo-google-fonts/vazirmatn/400Regular';
import { Vazirmatn_600SemiBold } from '@expo-google-fonts/vazirmatn/600SemiBold';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';

export type FontWeight = 'regular' | 'bold';

/** Named `<language>-<weight>`. */
export const fontFiles = {
  'en-regular': Inter_400Regular,
  'en-bold': Inter_600SemiBold,
  'fa-regular': Vazirmatn_400Regular,
  'fa-bold': Vazirmatn_600SemiBold,
  ...MaterialIcons.font,
};
