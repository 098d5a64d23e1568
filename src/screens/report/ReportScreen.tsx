import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { buildReport, type BuiltReport } from '../../actions/report';
import { defaultOptions, reportSchema, type ReportForm } from '../../domain/report/options';
import { useStores } from '../../stores/useStores';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import type { ScreenProps } from '../navigation/routes';
import { useUpgradeSheet } from '../premium/useUpgradeSheet';
import { JobProgress } from '../shared/JobProgress';
import { useJob } from '../shared/useJob';
import { useSchemaForm } from '../shared/useSchemaForm';
import { ReadyReport } from './ReadyReport';
import { ReportFields } from './ReportFields';

export const ReportScreen = observer(function ReportScreen({
  route,
  navigation,
}: ScreenProps<'Report'>) {
  const { context, settings, properties } = useStores();
  const { isPremium } = settings.values;
  const showUpgradeSheet = useUpgradeSheet();
  const [report, setReport] = useState<BuiltReport>();
  const build = useJob('No PDF was made', async (job, options: ReportForm) => {
    const outcome = await buildReport(context, options, job);
    if (outcome.status === 'built') setReport(outcome);
  });
  const { form, submit } = useSchemaForm({
    schema: reportSchema,
    initial: defaultOptions(
      route.params.propertyId ?? properties.filterId ?? properties.all[0]?.id ?? '',
    ),
    save: async options => void build.run(options),
  });

  if (report) return <ReadyReport report={report} onChangeOptions={() => setReport(undefined)} />;
  if (build.busy) {
    return (
      <Screen footer={<JobProgress label="Creating the PDF" {...build} />}>
        <EmptyState
          icon={FileText}
          title="Writing the report"
          message="Keep the app open until it is done."
        />
      </Screen>
    );
  }
  if (properties.all.length === 0) {
    return (
      <Screen>
        <EmptyState
          icon={FileText}
          title="Nothing to report yet"
          message="A report is the history of one property. Add one first."
        >
          <Button label="Add property" onPress={() => navigation.replace('PropertyForm', {})} />
        </EmptyState>
      </Screen>
    );
  }

  const createButton = isPremium ? (
    <Button label="Create PDF" onPress={submit} />
  ) : (
    <Button label="Create PDF" icon={Lock} onPress={() => void showUpgradeSheet('report')} />
  );
  return (
    <Screen footer={createButton}>
      {!isPremium && (
        <Banner
          tone="warning"
          icon={Lock}
          title="Part of Premium"
          message="One clear history to hand to a buyer, an inspector, an insurer or a landlord."
        />
      )}
      <ReportFields form={form} />
    </Screen>
  );
});
