import { View } from 'react-native';
import { createThemedStyles } from '../theme';

export function SheetHandle() {
  const styles = useStyles();
  return (
    <View style={styles.dragArea}>
      <View style={styles.handle} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  dragArea: { alignItems: 'center', paddingTop: 8, paddingBottom: 15 },
  handle: {
    width: 40,
    height: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.sheetHandle,
  },
}));
