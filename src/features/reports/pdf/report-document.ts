import { parseISO } from 'date-fns/parseISO';

import type { FigureFormat } from '@/domain/format-quantity';
import type { Presentation, SavedReport } from '@/domain/report';
import { buildReportModel, type ReportModel } from '@/domain/report-model';
import { formatDate, type DateStyle } from '@/i18n/format-date';
import { getTranslator, type Translate } from '@/i18n/translate';

/** `data:` URIs. An image whose file is missing is null. */
export interface ReportImages {
  logo: string | null;
  photos: (string | null)[];
}

export interface CopyOptions extends Pick<Presentation, 'language' | 'unitSystem'> {
  issuedAt: number;
}

/** The input of every section of the PDF. */
export interface ReportDocument extends SavedReport {
  model: ReportModel;
  format: FigureFormat;
  images: ReportImages;
  copy: CopyOptions | null;
  t: Translate;
  /** Formats a stored wall-clock date or date and time. */
  formatLocalDate(isoDate: string, style: DateStyle): string;
}

export function createReportDocument(
  savedReport: SavedReport,
  images: ReportImages,
  copy: CopyOptions | null,
): ReportDocument {
  const { report, weighing, result } = savedReport;
  const { presentation } = report.printedDetails;
  const { language, unitSystem } = copy ?? presentation;
  const format: FigureFormat = {
    language,
    decimals: presentation.decimals,
    storedUnitSystem: weighing.templateSnapshot.unitSystem,
    displayUnitSystem: unitSystem,
  };
  return {
    ...savedReport,
    model: buildReportModel(weighing, result, format),
    format,
    images,
    copy,
    t: getTranslator(language),
    formatLocalDate: (isoDate, style) => formatDate(parseISO(isoDate), style, language),
  };
}
