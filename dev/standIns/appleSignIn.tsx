import axios from 'axios';
import type { AppleSignIn } from '../../src/services/types';

/** The dev server signs the token with keys of its own, and the real route verifies it. */
export const createAppleSignIn = (apiUrl: string, subject: string): AppleSignIn => ({
  Button: ({ onPress }) => (
    <button className="apple-button" onClick={onPress}>
      Continue with Apple
    </button>
  ),
  async requestToken(nonce) {
    const { data } = await axios.post<{ identityToken: string }>(`${apiUrl}/dev/apple-token`, {
      nonce,
      subject,
    });
    return data.identityToken;
  },
});
