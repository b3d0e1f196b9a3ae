import {atom} from 'jotai';
import type {ReactNode} from 'react';

export interface OpenSheet {
  id: string;
  content: ReactNode;
}

/** Open sheets, bottom first. */
export const openSheetsAtom = atom<OpenSheet[]>([]);

export interface ToastMessage {
  text: string;
  tone: 'info' | 'danger';
}

export const toastAtom = atom<ToastMessage | null>(null);
