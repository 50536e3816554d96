import { useState, type PointerEvent } from 'react';

import type { Point } from './camera';

const TAP_TOLERANCE = 4;

/** Tells a tap from a drag, and gives the offset of a drag in progress. */
export function useDrag(
  onTap: (event: PointerEvent<HTMLElement>) => void,
  onDragEnd: (offset: Point) => void
) {
  const [drag, setDrag] = useState<{ start: Point; offset: Point } | null>(
    null
  );

  const handlers = {
    onPointerDown(event: PointerEvent<HTMLElement>) {
      event.stopPropagation();
      event.currentTarget.setPointerCapture(event.pointerId);
      setDrag({
        start: { x: event.clientX, y: event.clientY },
        offset: { x: 0, y: 0 },
      });
    },
    onPointerMove({ clientX, clientY }: PointerEvent<HTMLElement>) {
      if (!drag) return;
      setDrag({
        ...drag,
        offset: { x: clientX - drag.start.x, y: clientY - drag.start.y },
      });
    },
    onPointerUp(event: PointerEvent<HTMLElement>) {
      if (!drag) return;
      setDrag(null);
      const offset = {
        x: event.clientX - drag.start.x,
        y: event.clientY - drag.start.y,
      };
      if (Math.hypot(offset.x, offset.y) < TAP_TOLERANCE) onTap(event);
      else onDragEnd(offset);
    },
  };

  return { handlers, offset: drag?.offset ?? { x: 0, y: 0 } };
}
