import { observer } from 'mobx-react-lite';
import type { ImportPreview } from '../../../actions/importSpreadsheet';
import { describePlan, listNames } from '../../../domain/importing/describePlan';
import { useStores } from '../../../stores/useStores';
import { Card } from '../../../ui/Card';
import { Stack } from '../../../ui/layout';
import { Hint, Text } from '../../../ui/Text';

/** The figures that a person can check against their own spreadsheet. */
export const PreviewSummary = observer(function PreviewSummary({
  preview,
}: {
  preview: ImportPreview;
}) {
  const { headline, details } = describePlan(preview, useStores().settings.format);
  const leftOut = listNames('Not imported', preview.leftOutNames);
  return (
    <Card>
      <Stack gap="xs">
        <Text variant="strong">{headline}</Text>
        {details.map(detail => (
          <Hint key={detail}>{detail}</Hint>
        ))}
        {leftOut !== '' && <Hint color="warning">{leftOut}</Hint>}
      </Stack>
    </Card>
  );
});
