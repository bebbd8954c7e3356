import { hash } from 'node:crypto';
import {
  type ControlEventAuthor,
  encodeBase64,
  encodeSignOutForSigning,
} from '@wardline/protocol';

/** The input of `submitSignedSignOut`. */
export function signSignOut(signer: ControlEventAuthor, sessionToken: string) {
  const tokenHash = hash('sha256', sessionToken, 'base64');
  const signature = signer.signMessage(encodeSignOutForSigning(tokenHash));
  return { tokenHash, signature: encodeBase64(signature) };
}
