import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/contexts/ThemeContext';
import { radii, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  shape?: 'square' | 'disc';
}

export function IconTile({
  icon,
  tone = 'brand',
  size = 40,
  shape = 'square',
}: IconTileProps) {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: shape === 'disc' ? size / 2 : radii.control,
          backgroundColor: palette.tones[tone].fill,
        },
      ]}
    >
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
