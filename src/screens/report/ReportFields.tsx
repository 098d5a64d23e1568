import { useEffect } from 'react';
import { Controller, useWatch, type UseFormReturn } from 'react-hook-form';
import type { ReportForm } from '../../domain/report/options';
import { RowGroup, Section } from '../../ui/Card';
import { Columns } from '../../ui/layout';
import { SwitchRow } from '../../ui/Row';
import { DateField } from '../shared/DateField';
import { PropertyField } from '../shared/PropertyField';
import { PestsField } from './PestsField';
import { ReportContents } from './ReportContents';

const SWITCHES = [
  {
    name: 'withoutCosts',
    label: 'Leave out costs',
    detail: 'Amounts in your notes or photos still show.',
  },
  {
    name: 'byDate',
    label: 'History by date',
    detail: 'Adds what was seen, reported, answered and treated, in order.',
  },
  {
    name: 'photoAppendix',
    label: 'Photo appendix',
    detail: 'Adds every photo at a large size. The file gets much bigger.',
  },
] as const;

export function ReportFields({ form }: { form: UseFormReturn<ReportForm> }) {
  const { control, setValue, trigger } = form;
  const [propertyId, from, to, pests] = useWatch({
    control,
    name: ['propertyId', 'from', 'to', 'pests'],
  });
  // A new start can make the end wrong, or right again.
  useEffect(() => void trigger('to'), [trigger, from]);

  return (
    <>
      <PropertyField control={control} name="propertyId" onChanged={() => setValue('pests', [])} />
      <Columns minWidth={160}>
        <DateField control={control} name="from" label="From" placeholder="Earliest" optional />
        <DateField control={control} name="to" label="To" placeholder="Latest" optional />
      </Columns>
      <PestsField control={control} propertyId={propertyId} />
      <ReportContents {...{ propertyId, from, to, pests }} />
      <Section title="Options">
        <RowGroup>
          {SWITCHES.map(({ name, ...words }) => (
            <Controller
              key={name}
              control={control}
              name={name}
              render={({ field }) => (
                <SwitchRow {...words} value={field.value} onChange={field.onChange} />
              )}
            />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}
