import Landmark from 'lucide-react-native/icons/landmark';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { NON_GOVERNMENT_NOTICE, RECORD_TOOL_NOTICE } from '../../domain/disclaimers';
import { RowGroup } from '../../ui/Card';
import { IconTile } from '../../ui/Icon';
import { RowFrame } from '../../ui/Row';
import { Hint, Text } from '../../ui/Text';

const NOTICES = [
  { icon: Landmark, title: 'Not a government app', text: NON_GOVERNMENT_NOTICE },
  { icon: NotebookPen, title: 'Records, not advice', text: RECORD_TOOL_NOTICE },
];

export function Disclaimers() {
  return (
    <RowGroup>
      {NOTICES.map(({ icon, title, text }) => (
        <RowFrame key={title} leading={<IconTile glyph={icon} tone="neutral" />}>
          <Text variant="strong">{title}</Text>
          <Hint>{text}</Hint>
        </RowFrame>
      ))}
    </RowGroup>
  );
}
