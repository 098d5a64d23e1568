import { changeSettings } from '../../actions/settings';
import type { Settings } from '../../domain/settings';
import { useStores } from '../../stores/useStores';
import { useAction } from './useAction';

export function useChangeSettings() {
  const { context } = useStores();
  return useAction('Not saved', (change: Partial<Settings>) => changeSettings(context, change)).run;
}
