import { DragGesture, PinchGesture } from '@use-gesture/vanilla';

import type { Stage } from './stage';

const SWIPE_DISTANCE = 48;
const DOUBLE_TAP_ZOOM = 2.5;
const KEY_STEPS: Record<string, number | undefined> = { ArrowRight: 1, ArrowLeft: -1 };

type Controls = { stage: () => Stage | undefined; turn: (step: number) => void };

/** Pinch or double-tap to zoom; swipe or use the arrow keys to turn. The browser does the panning. */
export function listenForGestures(scroller: HTMLElement, { stage, turn }: Controls): () => void {
  const isZoomed = (): boolean => (stage()?.zoom() ?? 1) > 1;
  const listening = new AbortController();
  let hasPinched = false;

  const pinch = new PinchGesture(
    scroller,
    ({ offset: [zoom], origin, event }) => {
      if (event.cancelable) event.preventDefault();
      hasPinched = true;
      stage()?.zoomTo(zoom, origin);
    },
    {
      from: () => [stage()?.zoom() ?? 1, 0],
      pointer: { touch: true },
      eventOptions: { passive: false },
    }
  );
  const drag = new DragGesture(
    scroller,
    ({ first, last, movement: [x, y] }) => {
      if (first) hasPinched = false;
      const isSwipe = Math.abs(x) > Math.max(SWIPE_DISTANCE, Math.abs(y));
      if (last && isSwipe && !hasPinched && !isZoomed()) turn(-Math.sign(x));
    },
    { pointer: { touch: true, keys: false } }
  );
  scroller.addEventListener(
    'dblclick',
    ({ clientX, clientY }) => stage()?.zoomTo(isZoomed() ? 1 : DOUBLE_TAP_ZOOM, [clientX, clientY]),
    { signal: listening.signal }
  );
  scroller.addEventListener(
    'keydown',
    ({ key }) => {
      const step = KEY_STEPS[key];
      if (step && !isZoomed()) turn(step);
    },
    { signal: listening.signal }
  );

  return () => {
    pinch.destroy();
    drag.destroy();
    listening.abort();
  };
}
