import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { ActionSheet, AppText, Row, type RowProps } from '../../ui';

interface ChoiceRowProps<Option> extends Pick<
  RowProps,
  'title' | 'subtitle' | 'icon' | 'iconColor'
> {
  /** Shown in the sheet, above the options. */
  explanation?: string;
  options: readonly Option[];
  selectedOption: Option;
  formatOption: (option: Option) => string;
  onSelect: (option: Option) => void;
}

export function ChoiceRow<Option>({
  explanation,
  options,
  selectedOption,
  formatOption,
  onSelect,
  ...rowProps
}: ChoiceRowProps<Option>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        {...rowProps}
        value={formatOption(selectedOption)}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        label={rowProps.title}
        title={rowProps.title}
        header={
          explanation ? (
            <AppText
              variant="secondary"
              tone="secondary"
              align="center"
              style={styles.explanation}
            >
              {explanation}
            </AppText>
          ) : null
        }
        actions={options.map(option => ({
          label: formatOption(option),
          isSelected: option === selectedOption,
          onPress: () => onSelect(option),
        }))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingHorizontal: spacing.sectionLabelMargin },
});
