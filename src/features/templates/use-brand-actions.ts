import { showToast, translateFieldError } from '@/components/ui';
import { deleteUserBrand, saveBrand } from '@/db/repositories/brands';
import { useDatabaseMutation } from '@/db/use-database-mutation';
import type { Brand } from '@/domain/template';
import { createBrandNameSchema } from '@/domain/template-names';
import type { BrandGroup } from '@/domain/template-search';
import { MAX_LINE_LENGTH } from '@/domain/text';
import { useTranslation } from '@/i18n/use-translation';
import { useServices } from '@/services/services-context';
import { chooseAction, promptText } from '@/store/dialog';

import { useBrands } from './use-templates';

interface BrandActions {
  /** Resolves with the new brand's id, or null when the user cancels. */
  addBrand: () => Promise<string | null>;
  openBrandMenu: (group: BrandGroup) => Promise<void>;
}

export function useBrandActions(): BrandActions {
  const { t } = useTranslation();
  const { createId } = useServices();
  const brands = useBrands();
  const { mutate: deleteBrand } = useDatabaseMutation(['templates'], deleteUserBrand);
  const { mutateAsync: saveName } = useDatabaseMutation(
    ['templates'],
    (database, brand: Pick<Brand, 'id' | 'name'>) =>
      saveBrand(database, { ...brand, isPredefined: false, updatedAt: Date.now() }),
    // The dialog shows a failed write at its field, which keeps the typed name.
    { onError: () => undefined },
  );

  async function promptName(id: string, initialName: string): Promise<string | null> {
    const nameSchema = createBrandNameSchema(brands.filter((brand) => brand.id !== id));
    const isNew = initialName === '';
    const answer = await promptText({
      title: t(isNew ? 'templates.brand.add' : 'templates.brand.rename'),
      label: t('templates.brand.name'),
      confirmLabel: t(isNew ? 'common.add' : 'common.save'),
      initialText: initialName,
      validate: async (text) => {
        const { data: name, error } = nameSchema.safeParse(text);
        if (name !== undefined) await saveName({ id, name });
        return translateFieldError(error?.issues[0], t, { max: MAX_LINE_LENGTH }) ?? null;
      },
    });
    return answer === null ? null : id;
  }

  async function openBrandMenu({ brand, totalTemplateCount }: BrandGroup): Promise<void> {
    const hasTemplates = totalTemplateCount > 0;
    const action = await chooseAction({
      title: brand.name,
      actions: [
        { value: 'rename', label: t('templates.brand.rename'), icon: 'pencil-outline' },
        {
          value: 'delete',
          label: t('templates.brand.delete'),
          description: hasTemplates ? t('templates.brand.notEmpty') : undefined,
          icon: 'trash-outline',
          isDestructive: true,
          isDisabled: hasTemplates,
        },
      ],
    });
    if (action === 'rename') await promptName(brand.id, brand.name);
    if (action === 'delete') {
      deleteBrand(brand.id, { onSuccess: () => showToast(t('templates.brand.deleted')) });
    }
  }

  return { addBrand: () => promptName(createId(), ''), openBrandMenu };
}
