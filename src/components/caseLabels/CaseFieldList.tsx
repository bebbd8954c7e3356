import { t } from '../../i18n';
import type { FieldValue } from '../../services/features/cases/caseCorrections';
import { COMPACT_MAX_FONT_SCALE } from '../../theme';
import { View } from 'react-native';
import { AppText, type AppTextProps } from '../../ui';

interface CaseFieldListProps extends Pick<AppTextProps, 'tone' | 'weight'> {
  fields: readonly FieldValue[];
}

/** Some fields of one revision of a `case` message, each in full. */
export function CaseFieldList({ fields, ...textProps }: CaseFieldListProps) {
  return fields.map(({ field, value }) => (
    <View key={field}>
      <AppText
        variant="sectionLabel"
        tone="secondary"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {t(`cases.fields.${field}`)}
      </AppText>
      <AppText {...textProps} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {value || t('cases.correction.emptyField')}
      </AppText>
    </View>
  ));
}
