import { type RefCallback, useCallback, useEffect } from 'react';

/** Escape closes the sheet, and the returned ref moves the focus into it. */
export function useSheetKeys(onClose?: () => void): RefCallback<HTMLElement> {
  useEffect(() => {
    const close = ({ key }: KeyboardEvent): void => {
      if (key === 'Escape') onClose?.();
    };
    // In the capture phase, because a text field stops its key events.
    document.addEventListener('keydown', close, true);
    return () => document.removeEventListener('keydown', close, true);
  }, [onClose]);

  return useCallback((sheet) => {
    if (!sheet || sheet.contains(document.activeElement)) return;
    sheet.tabIndex = -1;
    sheet.style.outline = 'none';
    sheet.focus();
  }, []);
}
