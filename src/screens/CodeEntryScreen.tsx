import {
  CODE_RESEND_DELAY_MS,
  hasErrorCode,
  MAX_CODE_REQUESTS_PER_HOUR,
  REGISTRATION_CODE_LENGTH,
} from '@wardline/protocol';
import MessageSquare from 'lucide-react-native/icons/message-square';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import { useEffect, useRef, useState } from 'react';
import { type TextInputInstance, View } from 'react-native';
import { CodeRequestError } from '../components/onboarding/CodeRequestError';
import { InviteRequiredPage } from '../components/onboarding/InviteRequiredPage';
import { RegistrationProgress } from '../components/onboarding/RegistrationProgress';
import { useCodeDeliveryState } from '../components/onboarding/useCodeDeliveryState';
import {
  type CodeRequest,
  useCodeRequestMutation,
} from '../components/onboarding/useCodeRequestMutation';
import { useCodeVerification } from '../components/onboarding/useCodeVerification';
import { useCountdown } from '../hooks/useCountdown';
import { t } from '../i18n';
import { getErrorText } from '../i18n/getErrorText';
import type { OnboardingScreenProps } from '../navigation/routes/types';
import { formatPhone } from '../services/account/phoneNumbers/phoneNumber';
import { AppText, Button, CodeInput, FormPage, Notice } from '../ui';

function formatCountdown(secondCount: number): string {
  const seconds = String(secondCount % 60).padStart(2, '0');
  return `${Math.floor(secondCount / 60)}:${seconds}`;
}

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
  const verification = useCodeVerification(phone);
  const { code, error, isPending, lockSecondCount, changeCode, submitCode } =
    verification;
  const isComplete = code.length === REGISTRATION_CODE_LENGTH;
  const isLocked = lockSecondCount > 0;
  const descriptionKey =
    deliveryState === 'sent' ? lastRequest.channel : deliveryState;

  // On iOS and Android, the input loses focus while it is read-only.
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

  if (verification.admission === 'needs_invite') {
    return (
      <InviteRequiredPage
        verification={verification}
        onBack={navigation.goBack}
      />
    );
  }
  if (verification.admission === 'rejected') {
    return (
      <FormPage
        title={t('codeEntry.rejectedTitle')}
        description={t('codeEntry.rejectedDescription', {
          phone: formatPhone(phone),
        })}
        onBack={navigation.goBack}
        footer={
          <Button
            label={t('codeEntry.changeNumber')}
            onPress={navigation.goBack}
          />
        }
      >
        <Notice tone="danger" text={t('errors.codes.registration_blocked')} />
      </FormPage>
    );
  }

  return (
    <FormPage
      title={t('codeEntry.title')}
      description={t(`codeEntry.descriptions.${descriptionKey}`, {
        phone: formatPhone(phone),
      })}
      aboveTitle={<RegistrationProgress step="code" />}
      onBack={navigation.goBack}
    >
      <CodeInput
        ref={inputRef}
        label={t('codeEntry.code')}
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
          text={t('codeEntry.lockout', {
            count: Math.ceil(lockSecondCount / 60),
          })}
        />
      ) : (
        <>
          <Button
            label={
              error && isComplete ? t('common.retry') : t('codeEntry.verify')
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
                text={t(`codeEntry.sentNotices.${lastRequest.channel}`)}
              />
            )}
          {hasDeliveryFailed && !codeRequest.isError && (
            <Notice
              tone="danger"
              title={t(`codeEntry.failureTitles.${lastRequest.channel}`)}
              text={t('codeEntry.failureAdvice', {
                limit: MAX_CODE_REQUESTS_PER_HOUR,
              })}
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
              {t('codeEntry.resendDelay', {
                countdown: formatCountdown(resendSecondCount),
              })}
            </AppText>
          ) : (
            <View>
              <Button
                variant="text"
                icon={MessageSquare}
                label={t('codeEntry.resend')}
                {...getRequestButtonProps('sms')}
              />
              <Button
                variant="text"
                icon={PhoneCall}
                label={t('codeEntry.call')}
                {...getRequestButtonProps('voice')}
              />
            </View>
          )}
        </>
      )}
    </FormPage>
  );
}
