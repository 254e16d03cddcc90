import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { loadAsync } from 'expo-font';
import { FONTS } from './theme';

export function loadFonts(): Promise<void> {
  return loadAsync({
    [FONTS.regular]: Inter_400Regular,
    [FONTS.semiBold]: Inter_600SemiBold,
    [FONTS.extraBold]: Inter_800ExtraBold,
    ...MaterialCommunityIcons.font,
  });
}
