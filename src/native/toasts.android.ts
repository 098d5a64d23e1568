import { toast } from 'burnt';
import { ToastAndroid } from 'react-native';
import type { Toasts } from '../ports/toasts';

export function phoneToasts(): Toasts {
  return {
    show(title, preset) {
      // burnt multiplies by 1,000 and hands the result to Android, which knows only these two.
      const duration = (preset === 'error' ? ToastAndroid.LONG : ToastAndroid.SHORT) / 1000;
      void toast({ title, preset, duration });
    },
  };
}
