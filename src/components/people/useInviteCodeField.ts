import Ticket from 'lucide-react-native/icons/ticket';
import { useState } from 'react';
import { t } from '../../i18n';
import {
  extractInviteCode,
  formatInviteCode,
} from '../../services/account/contacts/inviteCode';
import {
  extractGroupCode,
  isPartialGroupCode,
} from '../../services/features/joinRequests/groupCodeText';

interface InviteCodeFieldOptions {
  errorText: string | null;
  isPending: boolean;
  onSubmit(code: string): void;
  onClearError(): void;
  /** Without it, a group code is an error. */
  onGroupCode?(code: string): void;
}

/** `fieldProps` is for a `TextField` that takes a code or a whole pasted invitation. */
export function useInviteCodeField({
  errorText,
  isPending,
  onSubmit,
  onClearError,
  onGroupCode,
}: InviteCodeFieldOptions) {
  const [text, setText] = useState('');
  const [isMalformed, setIsMalformed] = useState(false);
  const hasGroupCode = extractGroupCode(text) !== null;
  const malformedText = hasGroupCode
    ? t('groupCodes.isGroupCode')
    : t('invites.malformedCode');

  function changeText(newText: string): void {
    const groupCode = extractGroupCode(newText);
    if (groupCode) {
      onGroupCode?.(groupCode);
    }
    // Two blocks of a group code can have the form of an invite code.
    const code =
      !groupCode && !isPartialGroupCode(newText) && extractInviteCode(newText);
    setText(code ? formatInviteCode(code) : newText);
    setIsMalformed(false);
    if (errorText) {
      onClearError();
    }
  }

  function submitCode(): void {
    const code = !hasGroupCode && extractInviteCode(text);
    setIsMalformed(!code);
    if (code && !isPending) {
      onSubmit(code);
    }
  }

  return {
    submitCode,
    fieldProps: {
      label: t('invites.codeLabel'),
      placeholder: t('invites.codePlaceholder'),
      icon: Ticket,
      value: text,
      error: isMalformed ? malformedText : errorText,
      onChangeText: changeText,
      onSubmitEditing: submitCode,
      autoFocus: true,
      autoCapitalize: 'characters',
      autoComplete: 'off',
      autoCorrect: false,
      enterKeyHint: 'go',
    } as const,
  };
}
