import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import type { OutgoingFile } from '../../ports/documents';
import { useSession } from '../../stores/useSession';
import { Button } from '../../ui/Button';
import { Columns } from '../../ui/layout';
import { useAction } from './useAction';

interface Props {
  file: OutgoingFile;
  /** After the file has really left, and not when the user cancels. */
  onSent?: () => Promise<void> | void;
}

export function ShareButtons({ file, onSent }: Props) {
  const { documents, toasts } = useSession().platform;
  const send = useAction('Not sent', async (way: 'share' | 'save') => {
    if (!(await documents[way](file))) return;
    if (way === 'save') toasts.show('File saved', 'done');
    await onSent?.();
  });
  return (
    <Columns>
      <Button label="Save" icon={Download} variant="secondary" onPress={() => send.run('save')} />
      <Button label="Share" icon={Share} onPress={() => send.run('share')} />
    </Columns>
  );
}
