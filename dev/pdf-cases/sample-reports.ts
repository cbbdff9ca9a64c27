import catalogue from '@/db/predefined-templates.json';
import type { SavedReport } from '@/domain/report';
import type { Settings } from '@/domain/settings';
import type { TemplateSnapshot, WeighingPoint } from '@/domain/template';
import type { Weighing } from '@/domain/weighing';

import { buildSavedReport, buildSettings } from '../testing/report-builders';
import { buildScale, nameScales } from '../testing/scale-builders';
import {
  buildCapturedWeighing,
  buildCorrection,
  buildTemplate,
} from '../testing/weighing-builders';

const SCALES = ['24-0117', '24-0118', '24-0119'].map((id) => buildScale({ id, serialNumber: id }));

/** A Cessna 172S weighed with full tanks, on a report that uses every field. */
export function buildCessnaReport(
  settings: Partial<Settings> = {},
  overrides: Partial<Weighing> = {},
  scales = SCALES,
): SavedReport {
  const cessna = catalogue.templates.find(({ key }) => key === 'cessna-172s-skyhawk-sp');
  const template = buildTemplate({ ...(cessna as Partial<TemplateSnapshot>), brandName: 'Cessna' });
  const captured = nameScales(buildCapturedWeighing(template, [514, 733.5, 735]), scales);
  const fuelRemoval = buildCorrection({
    kind: 'usableFuel',
    arm: 48,
    amount: { type: 'volume', volume: 53, density: 6 },
    fuelType: 'avgas',
  });
  const previousWeighing = buildCapturedWeighing(template, [463.7, 595.3, 595.3], {
    performedAt: new Date(2022, 2, 3, 14).getTime(),
    fuelState: 'unusableOnly',
  });
  const weighing: Weighing = {
    ...captured,
    registration: 'N123AB',
    serial: '172S00000',
    operator: 'Flying club',
    location: 'Hangar 2',
    equipmentRef: 'EL-172-07',
    fuelState: 'full',
    oilState: 'full',
    remarks: 'Weighed after repaint, hangar doors closed.',
    armsMeasuredAt: captured.performedAt,
    readings: captured.readings.map((reading) => ({ ...reading, tare: 2 })),
    corrections: [fuelRemoval],
    ...overrides,
  };
  return buildSavedReport(weighing, {
    settings: buildSettings({
      companyName: 'Sample Aero Services',
      signerName: 'Duty technician',
      signerLicenceNumber: 'B1-000000',
      ...settings,
    }),
    scales,
    previousReport: buildSavedReport(previousWeighing, { number: '2022-014' }),
  });
}

type SamplePoint = Pick<WeighingPoint, 'label' | 'arm'> & { gross: number };

/** A report on a user's template with any number of points. */
export function buildCustomReport(
  samplePoints: readonly SamplePoint[],
  templateOverrides: Partial<TemplateSnapshot> = {},
): SavedReport {
  const points = samplePoints.map(({ label, arm }, index): WeighingPoint => ({
    id: `${index}`,
    label,
    arm,
    position: 'other',
  }));
  const grossWeights = samplePoints.map(({ gross }) => gross);
  const template = buildTemplate({ ...templateOverrides, points });
  return buildSavedReport(buildCapturedWeighing(template, grossWeights));
}
