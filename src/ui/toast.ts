import { atom, getDefaultStore } from 'jotai';
import { AccessibilityInfo } from 'react-native';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

export const toastAtom = atom<{ message: string; action?: ToastAction } | null>(null);

let timer: ReturnType<typeof setTimeout> | undefined;

export function hideToast(): void {
  clearTimeout(timer);
  getDefaultStore().set(toastAtom, null);
}

/** A passing word on something that went well. Errors stay on screen, in a Notice. */
export function showToast(message: string, action?: ToastAction): void {
  clearTimeout(timer);
  getDefaultStore().set(toastAtom, { message, action });
  AccessibilityInfo.announceForAccessibility(message);
  timer = setTimeout(hideToast, action ? 7000 : 3500);
}
