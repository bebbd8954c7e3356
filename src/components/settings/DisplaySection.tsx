import Moon from 'lucide-react-native/icons/moon';
import { t } from '../../i18n';
import { Card, SectionLabel } from '../../ui';
import { ChoiceRow } from './ChoiceRow';
import { LanguageRow } from './LanguageRow';
import { usePreferences } from './usePreferences';

const APPEARANCES = ['system', 'light', 'dark'] as const;

export function DisplaySection() {
  const { appearance, updatePreferences } = usePreferences();
  return (
    <>
      <SectionLabel>{t('settings.displaySection')}</SectionLabel>
      <Card>
        <ChoiceRow
          icon={Moon}
          iconColor="indigo"
          title={t('settings.appearance')}
          options={APPEARANCES}
          selectedOption={appearance}
          formatOption={option => t(`settings.appearanceLabels.${option}`)}
          onSelect={option => updatePreferences({ appearance: option })}
        />
        <LanguageRow />
      </Card>
    </>
  );
}
