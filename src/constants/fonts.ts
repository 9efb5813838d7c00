import { NotoSansDevanagari_500Medium } from '@expo-google-fonts/noto-sans-devanagari/500Medium';
import { NotoSansGurmukhi_500Medium } from '@expo-google-fonts/noto-sans-gurmukhi/500Medium';
import { NotoSerifHebrew_500Medium } from '@expo-google-fonts/noto-serif-hebrew/500Medium';
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { ScheherazadeNew_500Medium } from '@expo-google-fonts/scheherazade-new/500Medium';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';

export const FONT_FILES = {
  Nunito_600SemiBold,
  Nunito_800ExtraBold,
  ScheherazadeNew_500Medium,
  NotoSerifHebrew_500Medium,
  NotoSansDevanagari_500Medium,
  NotoSansGurmukhi_500Medium,
  ...MaterialIcons.font,
};
