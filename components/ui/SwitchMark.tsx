import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { createThemedStyles } from '@/contexts/ThemeContext';
import { radii } from '@/theme';

import { Icon } from './Icon';

interface SwitchMarkProps {
  isOn: boolean;
}

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

const thumbTransition = {
  transitionProperty: 'transform',
  transitionDuration: 150,
} as const;

/** The visual part of a switch; the row around it is the control. */
export function SwitchMark({ isOn }: SwitchMarkProps) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View
        style={[
          styles.thumb,
          { transform: [{ translateX: isOn ? THUMB_TRAVEL : 0 }] },
          !isMotionReduced && thumbTransition,
        ]}
      >
        {isOn && <Icon name="checkmark" size={16} color="brand" />}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
    backgroundColor: palette.tones.muted.solid,
  },
  trackOn: { backgroundColor: palette.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: palette.card,
  },
}));
