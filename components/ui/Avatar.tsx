import { View } from 'react-native';

import { createThemedStyles } from '@/contexts/ThemeContext';
import { radii } from '@/theme';
import { formatInitials } from '@/utils/formatText';

import { AppText } from './AppText';

interface AvatarProps {
  name: string;
}

export function Avatar({ name }: AvatarProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.avatar}>
      <AppText variant="rowTitle" color="brand" allowFontScaling={false}>
        {formatInitials(name)}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  avatar: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: palette.tones.brand.fill,
  },
}));
