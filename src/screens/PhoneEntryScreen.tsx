import { CODE_RESEND_DELAY_MS, hasErrorCode } from '@wardline/protocol';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { CodeRequestError } from '../components/onboarding/CodeRequestError';
import { RegistrationProgress } from '../components/onboarding/RegistrationProgress';
import { useCodeDeliveryState } from '../components/onboarding/useCodeDeliveryState';
import {
  useCodeRequestMutation,
  type CodeRequest,
} from '../components/onboarding/useCodeRequestMutation';
import { useServices } from '../hooks/useServices';
import { getTextLanguage, t } from '../i18n';
import type { OnboardingScreenProps } from '../navigation/routes/types';
import { getCountry } from '../services/account/phoneNumbers/countries';
import { parsePhoneInput } from '../services/account/phoneNumbers/phoneNumber';
import { Button, Card, FormPage, Row, TextField } from '../ui';

export function PhoneEntryScreen({
  navigation,
  route,
}: OnboardingScreenProps<'PhoneEntry'>) {
  const { clock } = useServices().platform;
  const [text, setText] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [lastRequest, setLastRequest] = useState<CodeRequest | null>(null);
  const codeRequest = useCodeRequestMutation(request => {
    setLastRequest(request);
    openCodeEntry(request);
  });
  const deliveryState = useCodeDeliveryState(lastRequest?.requestId);
  const { phoneNumber, error } = parsePhoneInput(
    text,
    route.params.countryCode,
  );
  const { countryCode, name, callingCode } = getCountry(
    phoneNumber?.getPossibleCountries()[0] ?? route.params.countryCode,
    getTextLanguage(),
  );

  function openCodeEntry({
    phone,
    requestedAt,
    requestId,
  }: Omit<CodeRequest, 'channel'>) {
    if (navigation.isFocused()) {
      navigation.navigate('CodeEntry', { phone, requestedAt, requestId });
    }
  }

  function changeText(newText: string) {
    setText(newText);
    setWasSubmitted(false);
    if (codeRequest.isError) {
      codeRequest.reset();
    }
  }

  function submitPhone() {
    setWasSubmitted(true);
    if (!phoneNumber || codeRequest.isPending) {
      return;
    }
    // Navigating back to check the number must not consume a request of the hourly limit.
    if (
      lastRequest?.phone === phoneNumber.number &&
      deliveryState !== 'failed' &&
      clock.getWallTimeMs() - lastRequest.requestedAt < CODE_RESEND_DELAY_MS
    ) {
      openCodeEntry(lastRequest);
    } else {
      codeRequest.mutate({ phone: phoneNumber.number, channel: 'sms' });
    }
  }

  return (
    <FormPage
      title={t('phoneEntry.title')}
      description={t('phoneEntry.description')}
      aboveTitle={<RegistrationProgress step="phone" />}
      onBack={navigation.goBack}
      footer={
        <>
          <CodeRequestError error={codeRequest.error} />
          <Button
            label={
              codeRequest.isError ? t('common.retry') : t('phoneEntry.sendCode')
            }
            isLoading={codeRequest.isPending}
            onPress={submitPhone}
          />
          {phoneNumber && hasErrorCode(codeRequest.error, 'rate_limited') && (
            <Button
              variant="text"
              label={t('phoneEntry.enterExistingCode')}
              onPress={() =>
                openCodeEntry({ phone: phoneNumber.number, requestedAt: 0 })
              }
            />
          )}
        </>
      }
    >
      <Card hasMargin={false}>
        <Row
          title={t('phoneEntry.country')}
          value={`${name} (${callingCode})`}
          isDisabled={codeRequest.isPending}
          onPress={() => navigation.navigate('CountryPicker', { countryCode })}
        />
      </Card>
      <TextField
        label={t('phoneEntry.phoneNumber')}
        icon={Phone}
        value={text}
        error={wasSubmitted && error ? t(`phoneEntry.errors.${error}`) : null}
        onChangeText={changeText}
        onSubmitEditing={submitPhone}
        inputMode="tel"
        autoComplete="tel"
        autoFocus
      />
    </FormPage>
  );
}
