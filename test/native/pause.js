import { act } from '@testing-library/react-native';
import { setTimeout } from 'node:timers/promises';
import { DOUBLE_TAP_MS } from '../../src/ui/useDoubleTapGuard';

/** Long enough for the next press not to count as half of a double tap. */
export const pause = () => act(() => setTimeout(DOUBLE_TAP_MS + 20));
