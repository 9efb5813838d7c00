import { useSafeAreaFrame } from 'react-native-safe-area-context';

/** False on a short phone, where pictures give way to words and buttons. */
export const useRoomy = () => useSafeAreaFrame().height >= 700;
