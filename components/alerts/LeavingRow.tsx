import { useState, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { spacing } from '@/theme';

interface LeavingRowProps extends PropsWithChildren {
  isLeaving: boolean;
}

export const LEAVE_DURATION_MS = 320;

function createLeaveAnimation(rowHeight: number) {
  const hidden = { opacity: 0, transform: [{ translateX: 64 }] };
  return {
    animationName: {
      '0%': { opacity: 1, transform: [{ translateX: 0 }], marginBottom: 0 },
      '50%': { ...hidden, marginBottom: 0 },
      '100%': { ...hidden, marginBottom: -rowHeight },
    },
    animationDuration: LEAVE_DURATION_MS,
    animationTimingFunction: 'ease-in-out',
    animationFillMode: 'forwards',
  } as const;
}

/** Slides its row out and closes the gap. A recycled cell never unmounts, so `exiting` cannot do this. */
export function LeavingRow({ isLeaving, children }: LeavingRowProps) {
  const [rowHeight, setRowHeight] = useState(0);
  return (
    <Animated.View
      key={String(isLeaving)}
      aria-hidden={isLeaving}
      pointerEvents={isLeaving ? 'none' : 'auto'}
      onLayout={event => setRowHeight(event.nativeEvent.layout.height)}
      style={[styles.row, isLeaving && createLeaveAnimation(rowHeight)]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: spacing.md } });
