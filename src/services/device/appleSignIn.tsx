import * as Apple from 'expo-apple-authentication';
import { useColorScheme } from 'react-native';
import type { AppleSignIn } from '../types';

function AppleButton({ onPress }: { onPress(): void }) {
  const { WHITE, BLACK } = Apple.AppleAuthenticationButtonStyle;
  return (
    <Apple.AppleAuthenticationButton
      buttonType={Apple.AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={useColorScheme() === 'dark' ? WHITE : BLACK}
      cornerRadius={16}
      style={{ height: 56 }}
      onPress={onPress}
    />
  );
}

export const appleSignIn: AppleSignIn = {
  Button: AppleButton,
  async requestToken(nonce) {
    try {
      const requestedScopes = [Apple.AppleAuthenticationScope.EMAIL];
      return (await Apple.signInAsync({ nonce, requestedScopes })).identityToken;
    } catch (error) {
      if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return null;
      throw error;
    }
  },
};
