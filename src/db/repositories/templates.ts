import { and, count, eq } from 'drizzle-orm';

import type { Template, TemplateSnapshot, TemplateSummary, WeighingPoint } from '@/domain/template';

import { runTransaction, type Database } from '../database';
import { brands, templates, weighingPoints, weighings } from '../schema';

/** Includes hidden templates. */
export function listTemplateSummaries(database: Database): TemplateSummary[] {
  const { id, brandId, model, isPredefined, isHidden, unitSystem, gearType } = templates;
  const pointCount = count(weighingPoints.id);
  return database
    .select({ id, brandId, model, isPredefined, isHidden, unitSystem, gearType, pointCount })
    .from(templates)
    .innerJoin(weighingPoints, eq(weighingPoints.templateId, id))
    .groupBy(id)
    .all();
}

/** Includes hidden templates. */
export function listTemplates(database: Database): Template[] {
  const pointsByTemplateId = new Map<string, WeighingPoint[]>();
  const pointRows = database.select().from(weighingPoints).orderBy(weighingPoints.order).all();
  for (const { templateId, order: _order, ...point } of pointRows) {
    pointsByTemplateId.set(templateId, [...(pointsByTemplateId.get(templateId) ?? []), point]);
  }
  return database
    .select()
    .from(templates)
    .all()
    .map((row) => ({ ...row, points: pointsByTemplateId.get(row.id) ?? [] }));
}

export function findTemplate(database: Database, templateId: string): TemplateSnapshot | null {
  const row = database
    .select({ template: templates, brandName: brands.name })
    .from(templates)
    .innerJoin(brands, eq(brands.id, templates.brandId))
    .where(eq(templates.id, templateId))
    .get();
  if (row === undefined) return null;

  const { id, label, position, arm } = weighingPoints;
  const points = database
    .select({ id, label, position, arm })
    .from(weighingPoints)
    .where(eq(weighingPoints.templateId, templateId))
    .orderBy(weighingPoints.order)
    .all();
  return { ...row.template, brandName: row.brandName, points };
}

export function saveTemplate(database: Database, { points, ...template }: Template): void {
  runTransaction(database, (transaction) => {
    transaction
      .insert(templates)
      .values(template)
      .onConflictDoUpdate({ target: templates.id, set: template })
      .run();
    transaction.delete(weighingPoints).where(eq(weighingPoints.templateId, template.id)).run();
    transaction
      .insert(weighingPoints)
      .values(points.map((point, order) => ({ ...point, templateId: template.id, order })))
      .run();
  });
}

/** Any weighing counts, finished or not. */
export function isTemplateUsed(database: Database, templateId: string): boolean {
  const weighing = database
    .select({ id: weighings.id })
    .from(weighings)
    .where(eq(weighings.templateId, templateId))
    .limit(1)
    .get();
  return weighing !== undefined;
}

export function setTemplateHidden(database: Database, templateId: string, isHidden: boolean): void {
  runTransaction(database, (transaction) =>
    transaction
      .update(templates)
      .set({ isHidden, updatedAt: Date.now() })
      .where(eq(templates.id, templateId))
      .run(),
  );
}

/** Leaves a predefined template in place. The foreign key of a weighing rejects a used one. */
export function deleteUserTemplate(database: Database, templateId: string): void {
  runTransaction(database, (transaction) =>
    transaction
      .delete(templates)
      .where(and(eq(templates.id, templateId), eq(templates.isPredefined, false)))
      .run(),
  );
}
