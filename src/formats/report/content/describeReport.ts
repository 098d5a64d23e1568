import { dayOf } from '../../../domain/clock';
import type { DateFormat } from '../../../domain/dateFormat';
import { RECORD_TOOL_NOTICE } from '../../../domain/disclaimers';
import { createFormatter } from '../../../domain/formatter';
import type { Locale } from '../../../domain/locale';
import { isPartial } from '../../../domain/report/options';
import type { Report } from '../../../domain/report/report';
import { joined } from '../../../domain/text';
import { say, type ReportDocument } from '../document';
import { paperOf } from '../look';
import { byDateSection } from './byDate';
import { coverOf, oneLine } from './cover';
import { otherKindSections } from './otherKinds';
import { photoAppendix } from './photos';
import { treatmentSection } from './treatments';

export function describeReport(
  report: Report,
  dateFormat: DateFormat,
  locale: Locale,
): ReportDocument {
  const { options, property, records, generatedAt } = report;
  // The report is in English. Other languages write amounts in digits and signs that it cannot print.
  const languageTag = joined(['en', locale.country], '-');
  const format = createFormatter(dateFormat, { ...locale, languageTag });
  const voice = { format, dateFormat, today: dayOf(generatedAt) };
  const kind = isPartial(options) ? 'Partial pest history' : 'Pest history';
  const sections = [
    ...(options.byDate ? [byDateSection(records, voice)] : []),
    treatmentSection(report, voice),
    ...otherKindSections(records, voice),
    ...(options.photoAppendix ? [photoAppendix(records, voice)] : []),
  ];
  const scope = joined([kind, options.withoutCosts && 'Without costs', format.day(voice.today)]);
  return {
    kind,
    propertyName: property.name,
    createdAt: generatedAt,
    paper: paperOf(locale.country),
    cover: coverOf(report, kind, sections, voice),
    sections,
    header: { left: [say(oneLine(property.name), 'label')], right: [say(scope, 'small')] },
    footer: (page, pages) => ({
      left: [say(RECORD_TOOL_NOTICE, 'small')],
      right: [say(`Page ${page} of ${pages}`, 'small')],
    }),
  };
}
