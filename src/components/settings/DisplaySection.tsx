import Moon from 'lucide-react-native/icons/moon';
import { usePreferences } from '../../hooks/usePreferences';
import { settingsText } from '../../i18n/settings';
import { Card, SectionLabel } from '../../ui';
import { ChoiceRow } from './ChoiceRow';

const APPEARANCES = ['system', 'light', 'dark'] as const;

export function DisplaySection() {
  const { appearance, updatePreferences } = usePreferences();
  return (
    <>
      <SectionLabel>{settingsText.displaySection}</SectionLabel>
      <Card>
        <ChoiceRow
          icon={Moon}
          iconColor="indigo"
          title={settingsText.appearance}
          options={APPEARANCES}
          selectedOption={appearance}
          formatOption={option => settingsText.appearanceLabels[option]}
          onSelect={option => updatePreferences({ appearance: option })}
        />
      </Card>
    </>
  );
}
