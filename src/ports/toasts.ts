import type { ComponentType } from 'react';

export type ToastTone = 'done' | 'error';

export interface Toasts {
  show(message: string, tone: ToastTone): void;
  /** Rendered once above every screen, where the system draws no toasts itself. */
  Host?: ComponentType;
}
