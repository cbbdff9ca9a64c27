import { z } from 'zod';

import { brandSchema, templateSchema } from '@/domain/template';

import { runTransaction, type Database } from './database';
import bundledCatalogue from './predefined-templates.json';
import { saveBrand } from './repositories/brands';
import { getMetadata, setMetadata } from './repositories/metadata';
import { findTemplate, saveTemplate } from './repositories/templates';

const catalogueSchema = z.object({
  brands: z.array(brandSchema.pick({ id: true, name: true })),
  templates: z.array(
    templateSchema.omit({ isPredefined: true, isHidden: true, createdAt: true, updatedAt: true }),
  ),
});

/** Catalogue rows are the same on every phone, so any change by a user is newer than they are. */
const CATALOGUE_TIMESTAMP = 0;

/**
 * Writes a catalogue that is newer than the stored one. Rows are matched by their fixed ids and
 * never by name, so a user's brands and templates are not touched.
 */
export function seedCatalogue(
  database: Database,
  catalogue: { version: number } = bundledCatalogue,
): void {
  if ((getMetadata(database, 'catalogueVersion') ?? 0) >= catalogue.version) return;

  const { brands, templates } = catalogueSchema.parse(catalogue);
  runTransaction(database, (transaction) => {
    for (const brand of brands) {
      saveBrand(transaction, { ...brand, isPredefined: true, updatedAt: CATALOGUE_TIMESTAMP });
    }
    for (const template of templates) {
      const storedTemplate = findTemplate(transaction, template.id);
      saveTemplate(transaction, {
        ...template,
        isPredefined: true,
        isHidden: storedTemplate?.isHidden ?? false,
        createdAt: CATALOGUE_TIMESTAMP,
        updatedAt: storedTemplate?.updatedAt ?? CATALOGUE_TIMESTAMP,
      });
    }
    setMetadata(transaction, 'catalogueVersion', catalogue.version);
  });
}
