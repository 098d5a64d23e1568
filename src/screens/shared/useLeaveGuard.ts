import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useSheets } from '../../ui/sheets/useSheets';

/**
 * Asks before a changed form is left. Call the result once it is saved, to leave freely. `onLeave`
 * runs when the user leaves, and not when the system unmounts the app to free memory.
 */
export function useLeaveGuard(hasChanges: boolean, onLeave?: () => void): () => void {
  const navigation = useNavigation();
  const sheets = useSheets();
  const isSaved = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    const leave = () => {
      onLeave?.();
      navigation.dispatch(data.action);
    };
    if (isSaved.current) return leave();
    void sheets
      .confirm({
        title: 'Discard changes?',
        message: 'What you entered here has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        destructive: true,
      })
      .then(discard => discard && leave());
  });

  useEffect(() => {
    if (!hasChanges && onLeave) return navigation.addListener('beforeRemove', onLeave);
  }, [navigation, hasChanges, onLeave]);

  return () => {
    isSaved.current = true;
  };
}
