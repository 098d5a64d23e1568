import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import type { OutgoingFile } from '../../ports/documents';
import { useStores } from '../../stores/useStores';
import { Button } from '../../ui/Button';
import { Columns } from '../../ui/layout';
import { useSheets } from '../../ui/sheets/useSheets';
import { useAction } from './useAction';

interface Props {
  file: OutgoingFile;
  /** After the file has really left, and not when the user cancels. */
  onSent?: () => Promise<void> | void;
}

const WAS_IT_SENT = {
  title: 'Did you send the file?',
  message: 'The phone does not tell this app whether sharing was finished.',
  confirmLabel: 'Yes, it was sent',
  cancelLabel: 'Not yet',
};

export function ShareButtons({ file, onSent }: Props) {
  const { documents, toasts } = useStores().platform;
  const sheets = useSheets();
  const send = useAction('Not sent', async (way: 'share' | 'save') => {
    const wasSent = await documents[way](file);
    if (wasSent && way === 'save') toasts.show('File saved', 'done');
    if (onSent && (wasSent ?? (await sheets.confirm(WAS_IT_SENT)))) await onSent();
  });
  return (
    <Columns>
      <Button label="Save" icon={Download} variant="secondary" onPress={() => send.run('save')} />
      <Button label="Share" icon={Share} onPress={() => send.run('share')} />
    </Columns>
  );
}
