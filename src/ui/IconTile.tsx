import { radii, tileColors, useTheme, type TileColor } from '../theme';
import { IconCircle } from './IconCircle';
import type { IconComponent } from './iconComponent';

const ROW_TILE_SIZE = 32;

interface IconTileProps {
  icon: IconComponent;
  color?: TileColor;
  size?: number;
}

export function IconTile({
  icon,
  color = 'accent',
  size = ROW_TILE_SIZE,
}: IconTileProps) {
  const { colors } = useTheme();
  const isLarge = size > ROW_TILE_SIZE;
  return (
    <IconCircle
      icon={icon}
      size={size}
      iconSize={Math.round(size * (isLarge ? 0.46 : 0.56))}
      borderRadius={isLarge ? Math.round(size * 0.34) : radii.tile}
      color={colors.textOnAccent}
      backgroundColor={tileColors[color]}
    />
  );
}
