import { useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { lockText } from '../../i18n/lock';
import { Button, Checkbox, FormPage, useAndroidBack } from '../../ui';

export function ForgotPinPage({ onBack }: { onBack: () => void }) {
  const { sessionManager } = useServices();
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  useAndroidBack(true, onBack);

  return (
    <FormPage
      title={lockText.forgotPinTitle}
      description={lockText.forgotPinBody}
      onBack={onBack}
      footer={
        <>
          <Button
            variant="danger"
            label={lockText.eraseAndRestart}
            isDisabled={!isAcknowledged}
            onPress={() => sessionManager.signOut('forgot_pin')}
          />
          <Button
            variant="secondary"
            label={lockText.backToPin}
            onPress={onBack}
          />
        </>
      }
    >
      <Checkbox
        label={lockText.understandErasure}
        isChecked={isAcknowledged}
        onChange={setIsAcknowledged}
      />
    </FormPage>
  );
}
