import { t } from '../../i18n';
import { LANGUAGE_NAMES } from '../../i18n/languageNames';
import { ActionSheet } from '../../ui';

interface LanguageSheetProps {
  isOpen: boolean;
  selectedLanguage: string | undefined;
  onSelect: (language: string) => void;
  /** Adds the choice "Any language". */
  onClear?: () => void;
  onClose: () => void;
}

export function LanguageSheet({
  selectedLanguage,
  onSelect,
  onClear,
  ...sheetProps
}: LanguageSheetProps) {
  const title = t('communities.form.labels.language');
  return (
    <ActionSheet
      {...sheetProps}
      label={title}
      title={title}
      actions={[
        ...(onClear
          ? [
              {
                label: t('communities.anyLanguage'),
                isSelected: !selectedLanguage,
                onPress: onClear,
              },
            ]
          : []),
        ...Object.entries(LANGUAGE_NAMES).map(([language, label]) => ({
          label,
          isSelected: language === selectedLanguage,
          onPress: () => onSelect(language),
        })),
      ]}
    />
  );
}
