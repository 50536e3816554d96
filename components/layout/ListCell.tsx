import { useLayoutEffect, useRef, type ComponentProps } from 'react';
import { View } from 'react-native';

/**
 * The `CellRendererComponent` of every FlashList. A layout event can arrive after
 * `data` has shrunk, and FlashList throws for an index that is out of bounds.
 */
export function ListCell({
  onLayout,
  ...viewProps
}: ComponentProps<typeof View>) {
  const currentOnLayout = useRef(onLayout);
  useLayoutEffect(() => {
    currentOnLayout.current = onLayout;
    return () => {
      currentOnLayout.current = undefined;
    };
  }, [onLayout]);

  return (
    <View {...viewProps} onLayout={event => currentOnLayout.current?.(event)} />
  );
}
