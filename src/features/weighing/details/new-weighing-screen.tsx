import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import {
  Button,
  RowBlock,
  RowGroup,
  Section,
  showErrorToast,
  StackScreen,
  TextField,
} from '@/components/ui';
import type { Database } from '@/db/database';
import { findTemplate } from '@/db/repositories/templates';
import { insertWeighing } from '@/db/repositories/weighings';
import { useDatabaseMutation } from '@/db/use-database-mutation';
import { createReweighing, createWeighing, type WeighingContext } from '@/domain/create-weighing';
import type { TemplateSnapshot } from '@/domain/template';
import { normalizeRegistration } from '@/domain/text';
import type { Weighing } from '@/domain/weighing';
import { useTranslation } from '@/i18n/use-translation';
import { useServices } from '@/services/services-context';
import { useSettings } from '@/store/settings';

import { STEP_COUNT } from '../components/step-screen';
import { getResumeRoute } from '../weighing-routes';
import { RecentAircraftSection } from './recent-aircraft-section';
import { TemplateField } from './template-field';

type WeighingFactory = (context: WeighingContext, database: Database) => Weighing;

/** Aircraft details until a template is chosen, which is when the weighing becomes a row. */
export function NewWeighingScreen(): ReactElement {
  const { t } = useTranslation();
  const { createId } = useServices();
  const unitSystem = useSettings((settings) => settings.unitSystem);
  const [registration, setRegistration] = useState('');
  const [isTemplateMissing, setIsTemplateMissing] = useState(false);
  const { mutateAsync: storeWeighing } = useDatabaseMutation(
    ['weighings'],
    (database, buildWeighing: WeighingFactory) => {
      const weighing = buildWeighing({ createId, now: Date.now(), unitSystem }, database);
      insertWeighing(database, weighing);
      return weighing;
    },
  );

  async function startWeighing(buildWeighing: WeighingFactory): Promise<void> {
    router.replace(getResumeRoute(await storeWeighing(buildWeighing)));
  }

  function startFromTemplate(template: TemplateSnapshot): void {
    startWeighing((context) => ({
      ...createWeighing(template, context),
      registration: normalizeRegistration(registration),
    })).catch(showErrorToast);
  }

  function startFromAircraft(previous: Weighing): Promise<void> {
    return startWeighing((context, database) =>
      createReweighing(previous, findTemplate(database, previous.templateId), context),
    );
  }

  return (
    <StackScreen
      title={t('weighing.details.title')}
      step={{ current: 1, total: STEP_COUNT }}
      footer={<Button label={t('common.continue')} onPress={() => setIsTemplateMissing(true)} />}
    >
      <Section label={t('weighing.details.aircraft')} footnote={t('weighing.details.templateNote')}>
        <RowGroup>
          <RowBlock>
            <TemplateField
              template={null}
              onChange={startFromTemplate}
              error={isTemplateMissing ? t('weighing.details.templateRequired') : undefined}
            />
            <TextField
              label={t('weighing.details.registration')}
              autoCapitalize="characters"
              autoCorrect={false}
              value={registration}
              onChange={setRegistration}
            />
          </RowBlock>
        </RowGroup>
      </Section>
      <RecentAircraftSection registration={registration} onSelect={startFromAircraft} />
    </StackScreen>
  );
}
