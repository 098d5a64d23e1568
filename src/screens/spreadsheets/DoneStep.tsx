import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ImportPreview } from '../../actions/importSpreadsheet';
import { counted } from '../../domain/text';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { useStackNavigation } from '../navigation/routes';
import { messageItems, PreviewList } from './preview/PreviewList';

export function DoneStep({ preview: { records, problems } }: { preview: ImportPreview }) {
  const navigation = useStackNavigation();
  const message =
    problems.length > 0
      ? 'Fix the rows below in your spreadsheet and import it again. Nothing is added twice.'
      : 'Each is in the history of its property.';
  return (
    <Screen
      scrolls={false}
      footer={
        <Button
          label="See properties"
          onPress={() => navigation.popTo('Tabs', { screen: 'Properties' })}
        />
      }
    >
      <PreviewList
        items={messageItems('Not imported', problems)}
        header={
          <EmptyState
            icon={CircleCheck}
            title={`${counted(records.length, 'record')} imported`}
            message={message}
          />
        }
      />
    </Screen>
  );
}
