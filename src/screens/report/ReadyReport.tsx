import FileCheck from 'lucide-react-native/icons/file-check';
import ImageOff from 'lucide-react-native/icons/image-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { BuiltReport } from '../../actions/report';
import { counted, formatCount, formatSize, joined } from '../../domain/text';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { ShareButtons } from '../shared/ShareButtons';

const WORDS_NAMED = 20;

function describeUnprintable(words: string[]): string {
  const more = words.length - WORDS_NAMED;
  return joined(
    [
      'These words have characters that the PDF can only mark:',
      words.slice(0, WORDS_NAMED).join(' '),
      more > 0 && `and ${counted(more, 'more word')}`,
    ],
    '\n',
  );
}

interface Props {
  report: BuiltReport;
  onChangeOptions: () => void;
}

/** Warnings come first, so that they are seen before Share is pressed on any screen size. */
export function ReadyReport({ report, onChangeOptions }: Props) {
  const { file, pages, bytes, unprintable, lacksPhotos } = report;
  return (
    <Screen footer={<ShareButtons file={file} />}>
      {unprintable.length > 0 && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          title="Some text could not be printed"
          message={describeUnprintable(unprintable)}
        />
      )}
      {lacksPhotos && (
        <Banner
          tone="warning"
          icon={ImageOff}
          title="Some photos are missing"
          message="Their files could not be read, so the PDF shows a placeholder for each."
        />
      )}
      <EmptyState
        icon={FileCheck}
        title="Your PDF is ready"
        message="It stays on this phone until you share or save it."
      />
      <RowGroup>
        <Row label="File name" detail={file.path.split('/').pop()} />
        <Row label="Pages" value={formatCount(pages)} />
        <Row label="File size" value={formatSize(bytes)} />
      </RowGroup>
      <Button label="Change options" variant="plain" onPress={onChangeOptions} />
    </Screen>
  );
}
