import { getArmsOrigin, type ArmsOrigin } from './arms';
import { calculateBalance, calculateMoment, type Balance, type Load } from './balance';
import { getCorrectionLoad } from './corrections';
import {
  formatFactor,
  formatHeadlineWeight,
  formatMargin,
  formatPercentMac,
  formatQuantity,
  type Figure,
  type FigureFormat,
} from './format-quantity';
import { resolveText } from './language';
import { getLimitMargin, type LimitMargin, type LimitStatus } from './limits';
import type { Result, ResultChange, ResultKind } from './report';
import { getAircraftName, type LimitBasis, type TemplateSnapshot } from './template';
import { getUnitSymbol } from './units';
import type { Correction, Weighing } from './weighing';
import { calculateUsefulLoad, getPointLoads } from './weighing-result';
import { hasManualValues } from './weighing-transitions';

export interface KeyFigures {
  kind: ResultKind;
  weight: Figure;
  moment: Figure;
  cg: Figure;
  percentMac: string | null;
  usefulLoad: Figure | null;
  limitStatus: LimitStatus;
  limitBasis: LimitBasis;
  margin: (Omit<LimitMargin, 'distance'> & { distance: Figure }) | null;
}

export interface LoadRow {
  weight: string;
  arm: string;
  moment: string;
}

export interface PointRow extends LoadRow {
  readingId: string;
  label: string;
  gross: string;
  tare: string;
}

export interface CorrectionRow extends LoadRow {
  correction: Correction;
  fluid: { volume: Figure; density: Figure } | null;
}

/** Every figure of a weighing as text. The Result screen, the PDF and the CSV only lay it out. */
export interface ReportModel extends KeyFigures {
  aircraftName: string;
  units: Record<keyof LoadRow, string>;
  pointRows: PointRow[];
  asWeighedRow: LoadRow;
  correctionRows: CorrectionRow[];
  resultRow: LoadRow;
  maxTakeoffWeight: Figure | null;
  armsOrigin: ArmsOrigin;
  hasManualValues: boolean;
}

export function formatKeyFigures(
  result: Result,
  template: TemplateSnapshot,
  format: FigureFormat,
): KeyFigures {
  const margin = getLimitMargin(result.cgLength, template);
  const usefulLoad = calculateUsefulLoad(result, template);
  return {
    kind: result.kind,
    weight: formatHeadlineWeight(result.totalWeight, format),
    moment: formatQuantity(result.totalMoment, 'moment', format),
    cg: formatQuantity(result.cgLength, 'length', format),
    percentMac: result.cgPercentMac === null ? null : formatPercentMac(result.cgPercentMac, format),
    usefulLoad: usefulLoad === null ? null : formatHeadlineWeight(usefulLoad, format),
    limitStatus: result.limitStatus,
    limitBasis: template.limitBasis,
    margin: margin && { ...margin, distance: formatMargin(margin.distance, format) },
  };
}

export function formatResultChange(
  change: ResultChange,
  format: FigureFormat,
): { weight: Figure; cg: Figure } {
  return {
    weight: formatQuantity(change.weight, 'weight', format, { hasPlusSign: true }),
    cg: formatQuantity(change.cgLength, 'length', format, { hasPlusSign: true }),
  };
}

export function formatCorrectionRow(correction: Correction, format: FigureFormat): CorrectionRow {
  const { amount } = correction;
  const load = getCorrectionLoad(correction);
  return {
    ...formatLoadRow(load, format),
    weight: formatQuantity(load.weight, 'weight', format, { hasPlusSign: true }).value,
    correction,
    fluid:
      amount.type === 'volume'
        ? {
            volume: formatFactor(amount.volume, 'volume', format),
            density: formatFactor(amount.density, 'density', format),
          }
        : null,
  };
}

export function buildReportModel(
  weighing: Weighing,
  result: Result,
  format: FigureFormat,
): ReportModel {
  const template = weighing.templateSnapshot;
  const pointLoads = getPointLoads(weighing) ?? [];
  const asWeighed = calculateBalance(pointLoads);
  if (asWeighed === null) throw new Error(`Weighing ${weighing.id} has no captured readings`);

  const { maxTakeoffWeight } = template;
  return {
    ...formatKeyFigures(result, template, format),
    aircraftName: getAircraftName(template, format.language),
    units: {
      weight: getUnitSymbol('weight', format.displayUnitSystem),
      arm: getUnitSymbol('length', format.displayUnitSystem),
      moment: getUnitSymbol('moment', format.displayUnitSystem),
    },
    pointRows: pointLoads.map((load) => ({
      ...formatLoadRow(load, format),
      readingId: load.reading.id,
      label: resolveText(load.reading.pointLabel, format.language),
      gross: formatQuantity(load.gross, 'weight', format).value,
      tare: formatQuantity(load.reading.tare, 'weight', format).value,
    })),
    asWeighedRow: formatBalanceRow(asWeighed, format),
    correctionRows: weighing.corrections.map((item) => formatCorrectionRow(item, format)),
    resultRow: formatBalanceRow(result, format),
    maxTakeoffWeight:
      maxTakeoffWeight === null ? null : formatHeadlineWeight(maxTakeoffWeight, format),
    armsOrigin: getArmsOrigin(weighing),
    hasManualValues: hasManualValues(weighing),
  };
}

function formatLoadRow(load: Load, format: FigureFormat): LoadRow {
  const balance = {
    totalWeight: load.weight,
    cgLength: load.arm,
    totalMoment: calculateMoment(load),
  };
  return formatBalanceRow(balance, format);
}

function formatBalanceRow(balance: Balance, format: FigureFormat): LoadRow {
  return {
    weight: formatQuantity(balance.totalWeight, 'weight', format).value,
    arm: formatQuantity(balance.cgLength, 'length', format).value,
    moment: formatQuantity(balance.totalMoment, 'moment', format).value,
  };
}
