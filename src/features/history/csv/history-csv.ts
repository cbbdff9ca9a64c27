import { unparse } from 'papaparse';

import type { ReportSummary } from '@/db/repositories/report-list';
import { NUMBER_SEPARATORS, resolveText } from '@/domain/language';
import { formatKeyFigures, type KeyFigures } from '@/domain/report-model';
import type { Settings } from '@/domain/settings';
import { getAircraftName } from '@/domain/template';
import { getUnitSymbol, type Quantity } from '@/domain/units';
import { describeLimitStatus } from '@/i18n/describe-balance';
import { getTranslator, type MessageKey } from '@/i18n/translate';

import { toNumberCell, toTextCell } from './csv-cells';

export type CsvSettings = Pick<Settings, 'language' | 'unitSystem' | 'decimals'>;

type CsvRecord = ReportSummary & { figures: KeyFigures };

interface Column {
  title: string;
  getCell: (record: CsvRecord) => string;
}

/** Without it, Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';

export function formatCsvHeader(settings: CsvSettings): string {
  const titles = createColumns(settings).map(({ title }) => title);
  return BYTE_ORDER_MARK + formatLines([titles], settings);
}

export function formatCsvRows(summaries: readonly ReportSummary[], settings: CsvSettings): string {
  const { language, decimals, unitSystem: displayUnitSystem } = settings;
  const columns = createColumns(settings);
  const rows = summaries.map((summary) => {
    const template = summary.weighing.templateSnapshot;
    const format = { language, decimals, displayUnitSystem, storedUnitSystem: template.unitSystem };
    const record = { ...summary, figures: formatKeyFigures(summary.result, template, format) };
    return columns.map(({ getCell }) => getCell(record));
  });
  return formatLines(rows, settings);
}

/** A spreadsheet whose decimal mark is a comma expects semicolons. */
function formatLines(rows: string[][], { language }: CsvSettings): string {
  const delimiter = NUMBER_SEPARATORS[language].decimal === ',' ? ';' : ',';
  // Quoting every separator keeps a cell whole when an importer splits on several of them.
  const needsQuotes = (cell: string): boolean => /[,;\t]/.test(cell);
  return rows.map((row) => `${unparse([row], { delimiter, quotes: needsQuotes })}\r\n`).join('');
}

function createColumns({ language, unitSystem }: CsvSettings): Column[] {
  const t = getTranslator(language);
  const defineText = (key: MessageKey, getText: Column['getCell']): Column => ({
    title: t(key),
    getCell: (record) => toTextCell(getText(record)),
  });
  const defineFlag = (key: MessageKey, getFlag: (record: CsvRecord) => boolean): Column =>
    defineText(key, (record) => t(getFlag(record) ? 'history.csv.yes' : 'history.csv.no'));
  const defineNumber = (
    key: MessageKey,
    quantity: Quantity | null,
    getNumber: (figures: KeyFigures) => string | null | undefined,
  ): Column => ({
    title: quantity === null ? t(key) : `${t(key)} (${getUnitSymbol(quantity, unitSystem)})`,
    getCell: ({ figures }) => toNumberCell(getNumber(figures) ?? '', language),
  });
  // The date and time are those that the PDF prints, in ISO 8601, which every locale reads.
  const defineTime = (key: MessageKey, start: number, end: number): Column => ({
    title: t(key),
    getCell: ({ report }) => report.printedDetails.performedAtLocal.slice(start, end),
  });

  return [
    // A bare "2027-003" could be read as March 2027.
    defineText('reports.title', ({ report: { number } }) => t('pdf.number', { number })),
    defineTime('history.csv.date', 0, 10),
    defineTime('history.csv.time', 11, 16),
    defineText('weighing.details.registration', ({ weighing }) => weighing.registration),
    defineText('history.csv.aircraft', ({ weighing }) =>
      getAircraftName(weighing.templateSnapshot, language),
    ),
    defineText('weighing.details.serial', ({ weighing }) => weighing.serial),
    defineText('weighing.details.operator', ({ weighing }) => weighing.operator),
    defineText('weighing.details.location', ({ weighing }) => weighing.location),
    defineText('history.csv.resultKind', ({ figures }) => t(`balance.resultKind.${figures.kind}`)),
    defineNumber('balance.weight', 'weight', ({ weight }) => weight.value),
    defineNumber('balance.moment', 'moment', ({ moment }) => moment.value),
    defineNumber('balance.cg', 'length', ({ cg }) => cg.value),
    defineNumber('balance.percentMac', null, ({ percentMac }) => percentMac),
    defineNumber('balance.usefulLoad', 'weight', ({ usefulLoad }) => usefulLoad?.value),
    defineText('history.csv.limitStatus', ({ figures }) =>
      describeLimitStatus(figures.limitStatus, figures.limitBasis, t),
    ),
    defineText('balance.datum', ({ weighing }) =>
      resolveText(weighing.templateSnapshot.datumNote, language),
    ),
    defineFlag('history.superseded', ({ isSuperseded }) => isSuperseded),
    defineFlag('history.sharedNumber', ({ hasSharedNumber }) => hasSharedNumber),
    defineText('history.csv.signer', ({ report }) => report.printedDetails.signerName),
    defineText('weighing.details.remarks', ({ weighing }) => weighing.remarks),
  ];
}
