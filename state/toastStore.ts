import { create } from 'zustand';

/** A new object for each toast, so that the same words twice show twice. */
export const useToast = create<{ toast: { message: string } | null }>(() => ({ toast: null }));

export function showToast(message: string): void {
  useToast.setState({ toast: { message } });
}
