import { listBrands } from '@/db/repositories/brands';
import { findTemplate, listTemplateSummaries } from '@/db/repositories/templates';
import { useDatabaseQuery } from '@/db/use-database-query';
import type { Brand, TemplateSnapshot, TemplateSummary } from '@/domain/template';
import { buildTemplateIndex, type BrandGroup } from '@/domain/template-search';
import { useTranslation } from '@/i18n/use-translation';

export function useBrands(): Brand[] {
  return useDatabaseQuery(['templates', 'brands'], listBrands);
}

export function useTemplateSummaries(): TemplateSummary[] {
  return useDatabaseQuery(['templates', 'summaries'], listTemplateSummaries);
}

export function useTemplate(templateId: string | undefined): TemplateSnapshot | null {
  return useDatabaseQuery(['templates', 'detail', templateId], (database) =>
    templateId === undefined ? null : findTemplate(database, templateId),
  );
}

export function useTemplateIndex(): BrandGroup[] {
  const { language } = useTranslation();
  return buildTemplateIndex(useBrands(), useTemplateSummaries(), language);
}
