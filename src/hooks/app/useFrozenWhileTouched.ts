import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';

type TouchHandlers = Pick<
  ScrollViewProps,
  'onTouchStart' | 'onTouchEnd' | 'onTouchCancel' | 'onScrollBeginDrag' | 'onScrollEndDrag'
>;

/** Defers changes of `latestValue` while a finger is on the view that gets `touchHandlers`. */
export function useFrozenWhileTouched<Value>(latestValue: Value): {
  value: Value;
  touchHandlers: TouchHandlers;
} {
  const [valueAtTouch, setValueAtTouch] = useState<Value | null>(null);
  // A native scroll cancels the touch that started it, so a drag is tracked separately.
  const [valueAtDrag, setValueAtDrag] = useState<Value | null>(null);
  const value = valueAtTouch ?? valueAtDrag ?? latestValue;
  return {
    value,
    touchHandlers: {
      onTouchStart: () => setValueAtTouch(value),
      onTouchEnd: () => setValueAtTouch(null),
      onTouchCancel: () => setValueAtTouch(null),
      onScrollBeginDrag: () => setValueAtDrag(value),
      onScrollEndDrag: () => setValueAtDrag(null),
    },
  };
}
