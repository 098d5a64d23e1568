import { changeSettings } from '../../actions/settings';
import type { Settings } from '../../domain/settings';
import { useSession } from '../../stores/useSession';
import { useAction } from './useAction';

export function useChangeSettings() {
  const { context } = useSession();
  return useAction('Not saved', (change: Partial<Settings>) => changeSettings(context, change)).run;
}
