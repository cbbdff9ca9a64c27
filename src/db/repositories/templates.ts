import { eq } from 'drizzle-orm';

import type { Template, TemplateSnapshot } from '@/domain/template';

import { runTransaction, type Database } from '../database';
import { brands, templates, weighingPoints } from '../schema';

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
