import { View } from 'react-native';
import { t } from '../../i18n';
import { annotationColors, createThemedStyles } from '../../theme';
import { PressableScale } from '../../ui';

export type ColorName = keyof typeof annotationColors;
const COLOR_NAMES = Object.keys(annotationColors) as ColorName[];

interface ColorPickerProps {
  selectedName: ColorName;
  onSelect: (name: ColorName) => void;
}

export function ColorPicker({ selectedName, onSelect }: ColorPickerProps) {
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label={t('photoEditor.colorsLabel')}
      style={styles.row}
    >
      {COLOR_NAMES.map(name => (
        <PressableScale
          key={name}
          role="radio"
          aria-label={t(`photoEditor.colors.${name}`)}
          aria-checked={name === selectedName}
          onPress={() => onSelect(name)}
          style={[styles.target, name === selectedName && styles.selected]}
        >
          <View
            style={[styles.swatch, { backgroundColor: annotationColors[name] }]}
          />
        </PressableScale>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xs },
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  selected: { borderWidth: 2, borderColor: colors.viewerText },
  swatch: { width: 28, height: 28, borderRadius: radii.pill },
}));
