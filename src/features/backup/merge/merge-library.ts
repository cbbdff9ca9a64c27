import type { Database } from '@/db/database';
import { listBrands, saveBrand } from '@/db/repositories/brands';
import { raiseReportCounter } from '@/db/repositories/reports';
import { listScales, saveScale } from '@/db/repositories/scales';
import { listTemplates, saveTemplate } from '@/db/repositories/templates';
import { LANGUAGES, resolveText, type LocalizedText } from '@/domain/language';
import type { Brand, Template } from '@/domain/template';
import { appendNameSuffix } from '@/domain/template-names';
import { createSearchKey } from '@/domain/text';

import type { Library } from '../backup-format';

export interface LibraryMerge {
  /** Added or updated. */
  templateCount: number;
  renamedTemplateCount: number;
  scaleCount: number;
}

interface Comparison<Row> {
  /** The backup's rows that are new or later, each with the phone's row of the same id. */
  changes: { row: Row; stored: Row | undefined }[];
  /** The phone's rows that stay as they are. */
  keptRows: Row[];
}

export function mergeLibrary(transaction: Database, library: Library): LibraryMerge {
  const brandIdAliases = mergeBrands(transaction, library.brands);
  const templates = library.templates.map((template) => ({
    ...template,
    brandId: brandIdAliases.get(template.brandId) ?? template.brandId,
  }));
  const templateCounts = mergeTemplates(transaction, templates);

  const scaleChanges = compareRows(listScales(transaction), library.scales).changes;
  for (const { row } of scaleChanges) saveScale(transaction, row);
  for (const { year, lastSequence } of library.reportCounters) {
    raiseReportCounter(transaction, year, lastSequence);
  }
  return { ...templateCounts, scaleCount: scaleChanges.length };
}

/** A new brand whose name the phone already has is that brand. Returns those ids' replacements. */
function mergeBrands(transaction: Database, brands: readonly Brand[]): Map<string, string> {
  const { changes, keptRows } = compareRows(listBrands(transaction), brands);
  const idsByName = new Map(keptRows.map(({ id, name }) => [createSearchKey(name), id]));
  const aliases = new Map<string, string>();
  for (const { row, stored } of changes) {
    const sameNameBrandId = idsByName.get(createSearchKey(row.name));
    if (stored === undefined && sameNameBrandId !== undefined && !row.isPredefined) {
      aliases.set(row.id, sameNameBrandId);
    } else if (!stored?.isPredefined) {
      const isTaken = (name: string): boolean => idsByName.has(createSearchKey(name));
      const name = row.isPredefined ? row.name : createUniqueName(row.name, isTaken);
      idsByName.set(createSearchKey(name), row.id);
      saveBrand(transaction, { ...row, name });
    }
  }
  return aliases;
}

function mergeTemplates(
  transaction: Database,
  templates: readonly Template[],
): Omit<LibraryMerge, 'scaleCount'> {
  const { changes, keptRows } = compareRows(listTemplates(transaction), templates);
  // The phone's catalogue owns a predefined template's content; the user owns only its hidden flag.
  const changedRows = changes.map(({ row, stored }) =>
    stored?.isPredefined ? { ...stored, isHidden: row.isHidden, updatedAt: row.updatedAt } : row,
  );
  const fixedRows = [...keptRows, ...changedRows.filter(({ isPredefined }) => isPredefined)];
  const takenKeys = new Set(
    fixedRows.flatMap(({ brandId, model }) => getModelKeys(brandId, model)),
  );

  let renamedTemplateCount = 0;
  for (const row of changedRows) {
    const isTaken = (name: string): boolean =>
      getModelKeys(row.brandId, name).some((key) => takenKeys.has(key));
    const hasFixedName = row.isPredefined || typeof row.model !== 'string';
    const model = hasFixedName ? row.model : createUniqueName(String(row.model), isTaken);
    if (model !== row.model) renamedTemplateCount += 1;
    for (const key of getModelKeys(row.brandId, model)) takenKeys.add(key);
    saveTemplate(transaction, { ...row, model });
  }
  return { templateCount: changedRows.length, renamedTemplateCount };
}

/** Updates precede additions, so that a row keeps its name in preference to a new one. */
function compareRows<Row extends { id: string; updatedAt: number }>(
  storedRows: readonly Row[],
  backupRows: readonly Row[],
): Comparison<Row> {
  const storedById = new Map(storedRows.map((row) => [row.id, row]));
  const pairs = backupRows.map((row) => ({ row, stored: storedById.get(row.id) }));
  const updates = pairs.filter(({ row, stored }) => stored && row.updatedAt > stored.updatedAt);
  for (const { row } of updates) storedById.delete(row.id);
  const additions = pairs.filter(({ stored }) => stored === undefined);
  return { changes: [...updates, ...additions], keptRows: [...storedById.values()] };
}

function getModelKeys(brandId: string, model: LocalizedText): string[] {
  return LANGUAGES.map((language) => `${brandId}/${createSearchKey(resolveText(model, language))}`);
}

/** `name`, or else "name (2)", "name (3)" and so on. */
function createUniqueName(name: string, isTaken: (candidate: string) => boolean): string {
  let candidate = name;
  for (let number = 2; isTaken(candidate); number += 1) {
    candidate = appendNameSuffix(name, ` (${number})`);
  }
  return candidate;
}
