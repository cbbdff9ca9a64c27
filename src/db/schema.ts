import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { LocalizedText } from '@/domain/language';
import { LIMIT_STATUSES } from '@/domain/limits';
import { RESULT_KINDS, type PrintedDetails } from '@/domain/report';
import { SCALE_PROTOCOLS } from '@/domain/scale';
import {
  ARM_BASES,
  GEAR_TYPES,
  LIMIT_BASES,
  POINT_POSITIONS,
  type TemplateSnapshot,
  type TemplateSource,
} from '@/domain/template';
import { UNIT_SYSTEMS } from '@/domain/units';
import {
  CORRECTION_ACTIONS,
  CORRECTION_KINDS,
  FUEL_STATES,
  FUEL_TYPES,
  OIL_STATES,
  READING_SOURCES,
  WEIGHING_STATES,
  WEIGHING_STEPS,
  type CorrectionAmount,
} from '@/domain/weighing';

// The domain types document each field. Timestamps are epoch milliseconds.

export const brands = sqliteTable('brands', {
  id: text().primaryKey(),
  name: text().notNull(),
  isPredefined: integer({ mode: 'boolean' }).notNull(),
  updatedAt: integer().notNull(),
});

export const templates = sqliteTable(
  'templates',
  {
    id: text().primaryKey(),
    brandId: text()
      .notNull()
      .references(() => brands.id),
    key: text(),
    model: text({ mode: 'json' }).$type<LocalizedText>().notNull(),
    isPredefined: integer({ mode: 'boolean' }).notNull(),
    isHidden: integer({ mode: 'boolean' }).notNull(),
    unitSystem: text({ enum: UNIT_SYSTEMS }).notNull(),
    gearType: text({ enum: GEAR_TYPES }).notNull(),
    datumNote: text({ mode: 'json' }).$type<LocalizedText>().notNull(),
    levellingNote: text({ mode: 'json' }).$type<LocalizedText>().notNull(),
    armBasis: text({ enum: ARM_BASES }),
    lemac: real(),
    macLength: real(),
    fwdLimit: real(),
    aftLimit: real(),
    limitBasis: text({ enum: LIMIT_BASES }).notNull(),
    limitNote: text({ mode: 'json' }).$type<LocalizedText>().notNull(),
    maxTakeoffWeight: real(),
    usableFuelArm: real(),
    usableFuelVolume: real(),
    unusableFuelWeight: real(),
    unusableFuelArm: real(),
    sources: text({ mode: 'json' }).$type<TemplateSource[]>().notNull(),
    createdAt: integer().notNull(),
    updatedAt: integer().notNull(),
  },
  (table) => [index('templates_brand').on(table.brandId)],
);

export const weighingPoints = sqliteTable(
  'weighing_points',
  {
    id: text().primaryKey(),
    templateId: text()
      .notNull()
      .references(() => templates.id, { onDelete: 'cascade' }),
    order: integer().notNull(),
    label: text({ mode: 'json' }).$type<LocalizedText>().notNull(),
    position: text({ enum: POINT_POSITIONS }).notNull(),
    arm: real(),
  },
  (table) => [index('weighing_points_template').on(table.templateId, table.order)],
);

export const scales = sqliteTable('scales', {
  id: text().primaryKey(),
  name: text().notNull(),
  serialNumber: text().notNull(),
  calibrationDueOn: text(),
  lastHost: text(),
  lastPort: integer(),
  protocol: text({ enum: SCALE_PROTOCOLS }),
  lastSeen: integer(),
  lastPosition: text({ enum: POINT_POSITIONS }),
  lastPointIndex: integer(),
  updatedAt: integer().notNull(),
});

export const weighings = sqliteTable(
  'weighings',
  {
    id: text().primaryKey(),
    templateId: text()
      .notNull()
      .references(() => templates.id),
    state: text({ enum: WEIGHING_STATES }).notNull(),
    step: text({ enum: WEIGHING_STEPS }).notNull(),
    unitSystem: text({ enum: UNIT_SYSTEMS }).notNull(),
    registration: text().notNull(),
    /** `createRegistrationKey(registration)` */
    registrationKey: text().notNull(),
    serial: text().notNull(),
    operator: text().notNull(),
    location: text().notNull(),
    performedAt: integer().notNull(),
    equipmentRef: text().notNull(),
    fuelState: text({ enum: FUEL_STATES }),
    oilState: text({ enum: OIL_STATES }),
    armsMeasuredAt: integer(),
    manuallyEdited: integer({ mode: 'boolean' }).notNull(),
    supersedesPrevious: integer({ mode: 'boolean' }).notNull(),
    createdAt: integer().notNull(),
    updatedAt: integer().notNull(),
    remarks: text().notNull(),
    templateSnapshot: text({ mode: 'json' }).$type<TemplateSnapshot>().notNull(),
  },
  (table) => [
    // Covers History's order and all of its filters, so that no filter reads a table row.
    index('weighings_history').on(
      table.state,
      table.performedAt,
      table.id,
      table.registrationKey,
      table.templateId,
    ),
    index('weighings_aircraft').on(table.state, table.registrationKey, table.performedAt),
    index('weighings_template').on(table.templateId),
  ],
);

export const readings = sqliteTable(
  'readings',
  {
    id: text().primaryKey(),
    weighingId: text()
      .notNull()
      .references(() => weighings.id, { onDelete: 'cascade' }),
    order: integer().notNull(),
    pointLabel: text({ mode: 'json' }).$type<LocalizedText>().notNull(),
    position: text({ enum: POINT_POSITIONS }).notNull(),
    arm: real(),
    /** No foreign key: a reading outlives a forgotten scale. */
    scaleId: text(),
    source: text({ enum: READING_SOURCES }).notNull(),
    gross: real(),
    tare: real().notNull(),
    net: real(),
  },
  (table) => [index('readings_weighing').on(table.weighingId, table.order)],
);

export const corrections = sqliteTable(
  'corrections',
  {
    id: text().primaryKey(),
    weighingId: text()
      .notNull()
      .references(() => weighings.id, { onDelete: 'cascade' }),
    order: integer().notNull(),
    kind: text({ enum: CORRECTION_KINDS }).notNull(),
    action: text({ enum: CORRECTION_ACTIONS }).notNull(),
    label: text().notNull(),
    arm: real().notNull(),
    amount: text({ mode: 'json' }).$type<CorrectionAmount>().notNull(),
    fuelType: text({ enum: FUEL_TYPES }),
  },
  (table) => [index('corrections_weighing').on(table.weighingId, table.order)],
);

export const photos = sqliteTable(
  'photos',
  {
    id: text().primaryKey(),
    weighingId: text()
      .notNull()
      .references(() => weighings.id, { onDelete: 'cascade' }),
    order: integer().notNull(),
    fileUri: text().notNull(),
    takenAt: integer().notNull(),
  },
  (table) => [index('photos_weighing').on(table.weighingId, table.order)],
);

export const results = sqliteTable('results', {
  weighingId: text()
    .primaryKey()
    .references(() => weighings.id, { onDelete: 'cascade' }),
  kind: text({ enum: RESULT_KINDS }).notNull(),
  totalWeight: real().notNull(),
  totalMoment: real().notNull(),
  cgLength: real().notNull(),
  cgPercentMac: real(),
  limitStatus: text({ enum: LIMIT_STATUSES }).notNull(),
});

export const reports = sqliteTable(
  'reports',
  {
    id: text().primaryKey(),
    weighingId: text()
      .notNull()
      .unique('reports_weighing')
      .references(() => weighings.id, { onDelete: 'cascade' }),
    number: text().notNull(),
    pdfUri: text().notNull(),
    logoUri: text(),
    /** No foreign key: deleting the older report must not change this one. */
    supersedesReportId: text(),
    createdAt: integer().notNull(),
    printedDetails: text({ mode: 'json' }).$type<PrintedDetails>().notNull(),
  },
  (table) => [
    index('reports_created').on(table.createdAt),
    index('reports_number').on(table.number),
    index('reports_supersedes').on(table.supersedesReportId),
    index('reports_logo').on(table.logoUri),
  ],
);

/** The last report number of each year. It never decreases, so no number is reused. */
export const reportCounters = sqliteTable('report_counters', {
  year: integer().primaryKey(),
  lastSequence: integer().notNull(),
});

/** Single values about the database itself, such as the seeded catalogue version. */
export const metadata = sqliteTable('metadata', {
  key: text().primaryKey(),
  value: integer().notNull(),
});
