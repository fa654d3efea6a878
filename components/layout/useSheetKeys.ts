import { type RefObject, useRef } from 'react';
import type { View } from 'react-native';

/** On a phone the system moves focus into a sheet, and Paper handles Back. */
export function useSheetKeys(_onClose?: () => void): RefObject<View | null> {
  return useRef(null);
}
