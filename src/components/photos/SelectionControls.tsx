import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { adjustSelection } from '../../services/features/photos/editorTools';
import type { Span } from '../../services/features/photos/photoEdits';
import { spacing } from '../../theme';
import { Button, Chip, ChipRow, IconButton, useAnnouncement } from '../../ui';

const ADJUSTMENTS = ['move', 'resize'] as const;
const DIRECTIONS = [
  { name: 'left', icon: ArrowLeft, x: -1, y: 0 },
  { name: 'up', icon: ArrowUp, x: 0, y: -1 },
  { name: 'down', icon: ArrowDown, x: 0, y: 1 },
  { name: 'right', icon: ArrowRight, x: 1, y: 0 },
] as const;

interface SelectionControlsProps {
  selection: Span;
  /** Null cancels the selection. */
  onChange: (selection: Span | null) => void;
  onApply: () => void;
}

/** The alternative to dragging, for every tool. */
export function SelectionControls({
  selection,
  onChange,
  onApply,
}: SelectionControlsProps) {
  const [adjustment, setAdjustment] = useState<'move' | 'resize'>('move');
  const { start, end } = selection;
  useAnnouncement(
    t('photoEditor.selection', {
      startX: Math.round(start.x * 100),
      startY: Math.round(start.y * 100),
      endX: Math.round(end.x * 100),
      endY: Math.round(end.y * 100),
    }),
  );
  return (
    <>
      <View style={styles.row}>
        <ChipRow label={t('photoEditor.adjustmentLabel')} isWrapping>
          {ADJUSTMENTS.map(name => (
            <Chip
              key={name}
              label={t(`photoEditor.adjustments.${name}`)}
              isSelected={name === adjustment}
              onPress={() => setAdjustment(name)}
            />
          ))}
        </ChipRow>
      </View>
      <View style={styles.row}>
        {DIRECTIONS.map(({ name, icon, ...direction }) => (
          <IconButton
            key={name}
            variant="viewer"
            icon={icon}
            label={t(`photoEditor.directions.${name}`)}
            isRepeatable
            onPress={() =>
              onChange(adjustSelection(selection, adjustment, direction))
            }
          />
        ))}
      </View>
      <View style={styles.row}>
        <Button
          variant="secondary"
          size="medium"
          label={t('common.cancel')}
          onPress={() => onChange(null)}
          style={styles.fill}
        />
        <Button
          size="medium"
          label={t('photoEditor.apply')}
          onPress={onApply}
          style={styles.fill}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.md },
  fill: { flex: 1 },
});
