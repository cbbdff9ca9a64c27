import type { PointPosition, TemplateSnapshot } from '@/domain/template';

import { buildTemplate } from '../testing/weighing-builders';

// The figures in this directory are plausible inventions for tests, never an aircraft's data.

/** Figures are in the template's units. */
interface AircraftType {
  templateId: string;
  emptyWeight: number;
  /** The CGs of the type's aircraft are spread over this range. */
  cgRange: readonly [number, number];
  /** For a template whose arms must be measured. */
  measuredArms?: readonly number[];
}

type PointDefinition = readonly [label: string, position: PointPosition, arm: number];

function defineTemplate(
  id: string,
  brandName: string,
  points: readonly PointDefinition[],
  fields: Partial<TemplateSnapshot>,
): TemplateSnapshot {
  return buildTemplate({
    id,
    brandId: `sample-brand-${brandName.toLowerCase()}`,
    brandName,
    levellingNote: 'Spirit level on the canopy rail',
    points: points.map(([label, position, arm], index) => {
      return { id: `${id}-point-${index}`, label, position, arm };
    }),
    ...fields,
  });
}

export const SAMPLE_TEMPLATES = [
  defineTemplate(
    'sample-template-taildragger',
    'Jodel',
    [
      ['Left main', 'left', 120],
      ['Right main', 'right', 120],
      ['Tail wheel', 'tail', 3768],
    ],
    {
      model: 'D112',
      gearType: 'tailwheel',
      datumNote: 'Wing leading edge',
      lemac: 0,
      macLength: 1710,
      fwdLimit: 320,
      aftLimit: 580,
      maxTakeoffWeight: 530,
    },
  ),
  defineTemplate(
    'sample-template-glider',
    'Homebuilt',
    [
      ['Main wheel', 'other', 110],
      ['Tail skid', 'tail', 4260],
    ],
    {
      model: 'Single-seat glider',
      gearType: 'tailwheel',
      datumNote: 'Wing leading edge at the root rib',
      fwdLimit: 560,
      aftLimit: 680,
    },
  ),
  defineTemplate(
    'sample-template-amphibian',
    'Homebuilt',
    [
      ['Left float, bow wheel', 'other', -52],
      ['Right float, bow wheel', 'other', -52],
      ['Left float, main wheel', 'left', 61.5],
      ['Right float, main wheel', 'right', 61.5],
      ['Left float, stern jacking point', 'other', 148],
      ['Right float, stern jacking point', 'other', 148],
    ],
    {
      model: 'Twin-engine amphibian on floats, with long-range wing tanks',
      unitSystem: 'imperial',
      datumNote: 'Front face of the firewall',
      lemac: 24,
      macLength: 62,
      fwdLimit: 36,
      aftLimit: 44,
      maxTakeoffWeight: 5200,
      usableFuelArm: 47,
      usableFuelVolume: 120,
    },
  ),
  defineTemplate(
    'sample-template-retired',
    'Homebuilt',
    [
      ['Nose wheel', 'nose', 100],
      ['Left main', 'left', 1500],
      ['Right main', 'right', 1500],
    ],
    { model: 'Ultralight on jacks', isHidden: true },
  ),
];

export const AIRCRAFT_TYPES: readonly AircraftType[] = [
  // Cessna 172S
  { templateId: 'd4fd43ca-07ff-45d2-a2fc-526b68fb9ceb', emptyWeight: 1680, cgRange: [38, 41] },
  { templateId: 'sample-template-taildragger', emptyWeight: 318, cgRange: [480, 640] },
  {
    // Robin DR400/120
    templateId: 'a70bda1f-423d-4176-96dd-a41807bcfbf5',
    emptyWeight: 570,
    cgRange: [290, 380],
    measuredArms: [-820, 830, 830],
  },
  { templateId: 'sample-template-glider', emptyWeight: 245, cgRange: [500, 600] },
  {
    // Piper PA-28-181
    templateId: 'dc24f461-6db4-4b5b-bda5-ba718876f2fc',
    emptyWeight: 1590,
    cgRange: [85, 88],
    measuredArms: [31, 109.7, 109.7],
  },
  {
    // Diamond DA40
    templateId: '5b2008b3-5f10-48b8-95a6-ca3e4347fd13',
    emptyWeight: 795,
    cgRange: [2420, 2480],
    measuredArms: [1010, 2740, 2740],
  },
  { templateId: 'sample-template-amphibian', emptyWeight: 3450, cgRange: [38, 43] },
  // Cessna 182T
  { templateId: '32563f9c-1b2b-4104-9363-09f201a4b4c6', emptyWeight: 1990, cgRange: [37, 40] },
  { templateId: 'sample-template-retired', emptyWeight: 290, cgRange: [1180, 1260] },
];
