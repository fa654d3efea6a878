import { create } from 'zustand';

type Toast = { id: number; message: string };

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string): void {
  useToast.setState(({ toast }) => ({ toast: { id: (toast?.id ?? 0) + 1, message } }));
}
