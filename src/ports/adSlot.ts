import type { ComponentType } from 'react';

/** A banner for free users. It renders nothing when it has no ad, and may throw. */
export type AdSlot = ComponentType<{ onUpgrade: () => void }>;
