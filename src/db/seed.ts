import { z } from 'zod';

import { templateSchema } from '@/domain/template';

import { runTransaction, type Database } from './database';
import catalogue from './predefined-templates.json';
import { saveBrand } from './repositories/brands';
import { getMetadata, setMetadata } from './repositories/metadata';
import { saveTemplate } from './repositories/templates';

export function seedCatalogue(database: Database): void {
  if (getMetadata(database, 'catalogueVersion') === catalogue.version) return;
  const now = Date.now();
  const templates = z
    .array(
      templateSchema.omit({ isPredefined: true, isHidden: true, createdAt: true, updatedAt: true }),
    )
    .parse(catalogue.templates);
  const brands = z.array(z.object({ id: z.string(), name: z.string() })).parse(catalogue.brands);
  runTransaction(database, (transaction) => {
    for (const brand of brands) {
      saveBrand(transaction, { ...brand, isPredefined: true, updatedAt: now });
    }
    for (const template of templates) {
      saveTemplate(transaction, {
        ...template,
        isPredefined: true,
        isHidden: false,
        createdAt: now,
        updatedAt: now,
      });
    }
    setMetadata(transaction, 'catalogueVersion', catalogue.version);
  });
}
