import { useColorScheme } from 'react-native';
import { PALETTES } from '../constants/theme';

export const usePalette = () => PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light'];
