import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { Card } from './Card';
import { Row, type RowProps } from './Row';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction extends Pick<
  RowProps,
  'subtitle' | 'icon' | 'iconColor' | 'isDestructive' | 'isDisabled' | 'testID'
> {
  label: string;
  /** When defined, the row is a radio button. */
  isSelected?: boolean;
  onPress: () => void;
}

export interface ActionSheetProps extends Pick<
  SheetProps,
  'isOpen' | 'onClose' | 'onDidClose' | 'label' | 'title'
> {
  header?: ReactNode;
  actions: readonly SheetAction[];
}

/** Pressing an action calls `onClose`, then its `onPress`. Destructive actions get a separate, last card. */
export function ActionSheet({
  header,
  actions,
  ...sheetProps
}: ActionSheetProps) {
  function renderCard(cardActions: readonly SheetAction[]) {
    return (
      cardActions.length > 0 && (
        <Card>
          {cardActions.map(
            ({ label, isSelected, onPress, ...rowProps }, index) => (
              <Row
                key={index}
                {...rowProps}
                title={label}
                control={isSelected === undefined ? undefined : 'radio'}
                isChecked={isSelected}
                hasChevron={false}
                onPress={() => {
                  sheetProps.onClose();
                  onPress();
                }}
              />
            ),
          )}
        </Card>
      )
    );
  }

  return (
    <Sheet {...sheetProps} background="grouped">
      <View style={styles.content}>
        {header}
        {renderCard(actions.filter(action => !action.isDestructive))}
        {renderCard(actions.filter(action => action.isDestructive))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });
