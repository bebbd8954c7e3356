import {
  CODE_RESEND_DELAY_MS,
  hasErrorCode,
  REGISTRATION_CODE_LENGTH,
} from '@wardline/protocol';
import MessageSquare from 'lucide-react-native/icons/message-square';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import { useEffect, useRef, useState } from 'react';
import { View, type TextInputInstance } from 'react-native';
import { CodeRequestError } from '../components/onboarding/CodeRequestError';
import { RegistrationProgress } from '../components/onboarding/RegistrationProgress';
import { useCodeDeliveryState } from '../hooks/useCodeDeliveryState';
import {
  useCodeRequestMutation,
  type CodeRequest,
} from '../hooks/useCodeRequestMutation';
import { useCodeVerification } from '../hooks/useCodeVerification';
import { useCountdown } from '../hooks/useCountdown';
import { commonText } from '../i18n/common';
import { getErrorText } from '../i18n/errors';
import { codeEntryText } from '../i18n/onboarding';
import type { OnboardingScreenProps } from '../navigation/types';
import { formatPhone } from '../services/account/phoneNumbers/phoneNumber';
import { AppText, Button, CodeInput, FormPage, Notice } from '../ui';

export function CodeEntryScreen({
  navigation,
  route,
}: OnboardingScreenProps<'CodeEntry'>) {
  const { phone } = route.params;
  const inputRef = useRef<TextInputInstance>(null);
  const [lastRequest, setLastRequest] = useState<CodeRequest>({
    ...route.params,
    channel: 'sms',
  });
  const codeRequest = useCodeRequestMutation(setLastRequest);
  const deliveryState = useCodeDeliveryState(lastRequest.requestId);
  const hasDeliveryFailed = deliveryState === 'failed';
  const resendSecondCount = useCountdown(
    hasDeliveryFailed ? 0 : lastRequest.requestedAt + CODE_RESEND_DELAY_MS,
  );
  const { code, error, isPending, lockSecondCount, changeCode, submitCode } =
    useCodeVerification(phone);
  const isComplete = code.length === REGISTRATION_CODE_LENGTH;
  const isLocked = lockSecondCount > 0;
  const formatDescription =
    codeEntryText.descriptions[
      deliveryState === 'sent' ? lastRequest.channel : deliveryState
    ];

  // On a phone, the input loses focus while it is read-only.
  useEffect(() => {
    if (hasErrorCode(error, 'invalid_code')) {
      inputRef.current?.focus();
    }
  }, [error]);

  function getRequestButtonProps(channel: CodeRequest['channel']) {
    const isLoading =
      codeRequest.isPending && codeRequest.variables.channel === channel;
    return {
      isLoading,
      isDisabled: codeRequest.isPending && !isLoading,
      onPress: () => codeRequest.mutate({ phone, channel }),
    };
  }

  return (
    <FormPage
      title={codeEntryText.title}
      description={formatDescription(formatPhone(phone))}
      aboveTitle={<RegistrationProgress step="code" />}
      onBack={navigation.goBack}
    >
      <CodeInput
        ref={inputRef}
        label={codeEntryText.code}
        value={code}
        error={error && getErrorText(error)}
        isDisabled={isLocked || isPending}
        onChangeText={changeCode}
        onComplete={submitCode}
        autoFocus
      />
      {isLocked ? (
        <Notice
          tone="danger"
          text={codeEntryText.formatLockout(Math.ceil(lockSecondCount / 60))}
        />
      ) : (
        <>
          <Button
            label={
              error && isComplete ? commonText.retry : codeEntryText.verify
            }
            isDisabled={!isComplete}
            isLoading={isPending}
            onPress={() => submitCode(code)}
          />
          {codeRequest.isSuccess &&
            deliveryState === 'sent' &&
            resendSecondCount > 0 && (
              <Notice
                tone="success"
                text={codeEntryText.sentNotices[lastRequest.channel]}
              />
            )}
          {hasDeliveryFailed && !codeRequest.isError && (
            <Notice
              tone="danger"
              title={codeEntryText.failureTitles[lastRequest.channel]}
              text={codeEntryText.failureAdvice}
            />
          )}
          <CodeRequestError error={codeRequest.error} />
          {resendSecondCount > 0 ? (
            <AppText
              variant="secondary"
              tone="secondary"
              align="center"
              hasTabularNumerals
            >
              {codeEntryText.formatResendDelay(resendSecondCount)}
            </AppText>
          ) : (
            <View>
              <Button
                variant="text"
                icon={MessageSquare}
                label={codeEntryText.resend}
                {...getRequestButtonProps('sms')}
              />
              <Button
                variant="text"
                icon={PhoneCall}
                label={codeEntryText.call}
                {...getRequestButtonProps('voice')}
              />
            </View>
          )}
        </>
      )}
    </FormPage>
  );
}
