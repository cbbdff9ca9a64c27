import type { Database } from '@/db/database';
import { findTemplate } from '@/db/repositories/templates';
import type { TemplateSnapshot } from '@/domain/template';

import type { Random } from './random';
import { AIRCRAFT_TYPES } from './sample-templates';

export interface SampleAircraft {
  template: TemplateSnapshot;
  measuredArms: readonly number[] | null;
  registration: string;
  serial: string;
  operator: string;
  emptyWeight: number;
  cgRange: readonly [number, number];
}

/** Each "?" becomes a letter. */
const REGISTRATION_PATTERNS = ['F-G???', 'TC-???', 'G-B???', 'D-E???', 'N417??', 'OO-???'];

const OPERATORS = [
  'Flying club',
  'Aéro-club de la vallée',
  'Uçuş okulu',
  'Private owner',
  'A & B "Air"',
  'Regional association for mountain flying, glider towing and the preservation of historic aircraft',
  '',
];

/** The aircraft take the types in turn, and no two share a registration. */
export function createFleet(database: Database, size: number, random: Random): SampleAircraft[] {
  const types = AIRCRAFT_TYPES.map((type) => {
    const template = findTemplate(database, type.templateId);
    if (template === null) throw new Error(`Template ${type.templateId} does not exist`);
    return { ...type, template };
  });

  const registrations = new Set<string>();
  while (registrations.size < size) {
    const pattern = random.pickItem(REGISTRATION_PATTERNS);
    registrations.add(pattern.replace(/\?/g, () => String.fromCharCode(random.getNumber(65, 91))));
  }

  return [...registrations].map((registration, index) => {
    const { template, measuredArms, emptyWeight, cgRange } =
      types[index % types.length] ?? random.pickItem(types);
    return {
      template,
      measuredArms: measuredArms ?? null,
      registration,
      serial: random.getNumber(100, 9999).toFixed(),
      operator: random.pickItem(OPERATORS),
      emptyWeight: emptyWeight * random.getNumber(0.97, 1.03),
      cgRange,
    };
  });
}
