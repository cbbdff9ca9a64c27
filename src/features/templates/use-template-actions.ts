import { router } from 'expo-router';

import { showToast } from '@/components/ui';
import { useDatabase } from '@/db/database-context';
import { deleteUserTemplate, isTemplateUsed, setTemplateHidden } from '@/db/repositories/templates';
import { useDatabaseMutation } from '@/db/use-database-mutation';
import { useTranslation } from '@/i18n/use-translation';
import { chooseAction, confirmAction } from '@/store/dialog';

import { getNewTemplateRoute } from './template-routes';

interface NamedTemplate {
  id: string;
  name: string;
}

export interface TemplateActions {
  setHidden: (templateId: string, isHidden: boolean) => void;
  /** Asks first, and offers to hide a template that a weighing uses. */
  requestDeletion: (template: NamedTemplate) => Promise<void>;
  openMenu: (template: NamedTemplate) => Promise<void>;
}

export function useTemplateActions(): TemplateActions {
  const { t } = useTranslation();
  const database = useDatabase();
  const { mutate: deleteTemplate } = useDatabaseMutation(['templates'], deleteUserTemplate);
  const { mutate: updateVisibility } = useDatabaseMutation(
    ['templates'],
    (_database, { templateId, isHidden }: { templateId: string; isHidden: boolean }) =>
      setTemplateHidden(database, templateId, isHidden),
  );

  function setHidden(templateId: string, isHidden: boolean): void {
    const message = t(isHidden ? 'templates.actions.hidden' : 'templates.actions.restored');
    updateVisibility({ templateId, isHidden }, { onSuccess: () => showToast(message) });
  }

  async function requestDeletion({ id, name }: NamedTemplate): Promise<void> {
    if (isTemplateUsed(database, id)) {
      const shouldHide = await confirmAction({
        title: t('templates.actions.usedTitle', { name }),
        message: t('templates.actions.usedMessage'),
        confirmLabel: t('templates.actions.hide'),
      });
      if (shouldHide) setHidden(id, true);
      return;
    }
    const shouldDelete = await confirmAction({
      title: t('templates.actions.deleteTitle', { name }),
      message: t('templates.actions.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (shouldDelete) {
      deleteTemplate(id, { onSuccess: () => showToast(t('templates.actions.deleted')) });
    }
  }

  async function openMenu(template: NamedTemplate): Promise<void> {
    const action = await chooseAction({
      title: template.name,
      actions: [
        { value: 'duplicate', label: t('templates.actions.duplicate'), icon: 'copy-outline' },
        { value: 'hide', label: t('templates.actions.hide'), icon: 'eye-off-outline' },
        { value: 'delete', label: t('common.delete'), icon: 'trash-outline', isDestructive: true },
      ],
    });
    if (action === 'duplicate') router.push(getNewTemplateRoute({ sourceId: template.id }));
    if (action === 'hide') setHidden(template.id, true);
    if (action === 'delete') await requestDeletion(template);
  }

  return { setHidden, requestDeletion, openMenu };
}
