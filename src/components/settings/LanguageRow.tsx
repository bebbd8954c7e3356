import { LANGUAGES } from '@wardline/protocol';
import Globe from 'lucide-react-native/icons/globe';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { getLanguageName } from '../../i18n/languageNames';
import { spacing } from '../../theme';
import { Chip, ChipRow, Row } from '../../ui';
import { usePreferences } from './usePreferences';

/** Every language is visible under its own name, so a user who cannot read the current one finds theirs. */
export function LanguageRow() {
  const { language, updatePreferences } = usePreferences();
  return (
    <>
      <Row icon={Globe} iconColor="blue" title={t('settings.language')} />
      <View style={styles.options}>
        <ChipRow label={t('settings.language')} isWrapping>
          {[null, ...LANGUAGES].map(option => (
            <Chip
              key={option ?? 'system'}
              label={
                option ? getLanguageName(option) : t('settings.systemLanguage')
              }
              isSelected={option === language}
              onPress={() => updatePreferences({ language: option })}
            />
          ))}
        </ChipRow>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  options: { paddingHorizontal: spacing.cardMargin, paddingBottom: spacing.sm },
});
