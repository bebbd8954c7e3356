import { View } from 'react-native';
import { t } from '../../i18n';
import { AppText, Checkbox } from '../../ui';
import type { PhotoDrafts } from './usePhotoDrafts';

export function ConsentCheckbox({ flow }: { flow: PhotoDrafts }) {
  const { drafts, setConsent } = flow;
  const consentCount = drafts.filter(draft => draft.photo.hasConsent).length;
  return (
    <View>
      <Checkbox
        label={t('photoReview.consent', { count: drafts.length })}
        isChecked={consentCount === drafts.length}
        onChange={setConsent}
      />
      {consentCount > 0 && consentCount < drafts.length && (
        <AppText variant="secondary" tone="secondary">
          {t('photoReview.partialConsent', { count: consentCount })}
        </AppText>
      )}
    </View>
  );
}
