import { router } from 'expo-router';
import type { ReactElement } from 'react';

import {
  Button,
  Card,
  Figure,
  navigateBack,
  Notice,
  Row,
  RowBlock,
  RowGroup,
  Section,
  StackScreen,
  Stat,
  StatRow,
} from '@/components/ui';
import { formatQuantity, joinFigure } from '@/domain/format-quantity';
import { formatCorrectionRow, formatKeyFigures } from '@/domain/report-model';
import { joinDetails, preventLineBreaks } from '@/domain/text';
import { getUnitSymbol } from '@/domain/units';
import { MAX_CORRECTION_COUNT, type Correction } from '@/domain/weighing';
import { calculateResult } from '@/domain/weighing-result';
import { describeCorrection, describeCorrectionVolume } from '@/i18n/describe-balance';
import { useTranslation } from '@/i18n/use-translation';

import { WeighingLoader, type WeighingProps } from '../components/weighing-loader';
import { FluidStateFields } from '../details/fluid-state-fields';
import { useWeighingFormat } from '../use-weighing-format';
import { getCorrectionFormRoute } from '../weighing-routes';
import { FluidNotices } from './fluid-notices';

export function CorrectionsScreen(): ReactElement {
  return <WeighingLoader content={Corrections} />;
}

function Corrections({ weighing }: WeighingProps): ReactElement {
  const { t } = useTranslation();
  const isFull = weighing.corrections.length >= MAX_CORRECTION_COUNT;
  return (
    <StackScreen
      title={t('corrections.title')}
      footer={<Button label={t('common.done')} onPress={navigateBack} />}
    >
      <ResultPreview weighing={weighing} />
      <Section
        label={t('corrections.states')}
        footnote={weighing.fuelState === null ? t('balance.mismatch.fuelUnset') : undefined}
      >
        <RowGroup>
          <RowBlock>
            <FluidStateFields weighing={weighing} />
          </RowBlock>
        </RowGroup>
      </Section>
      <FluidNotices weighing={weighing} />
      <Section
        label={t('corrections.list')}
        footnote={
          isFull
            ? t('corrections.errors.tooMany', { max: MAX_CORRECTION_COUNT })
            : t('corrections.listNote')
        }
      >
        <RowGroup>
          {weighing.corrections.map((correction) => (
            <CorrectionRow key={correction.id} weighing={weighing} correction={correction} />
          ))}
          <Row
            icon="add"
            title={t('corrections.add')}
            titleTone="accent"
            hasChevron={false}
            isDisabled={isFull}
            onPress={() => router.push(getCorrectionFormRoute(weighing.id))}
          />
        </RowGroup>
      </Section>
    </StackScreen>
  );
}

function CorrectionRow({
  weighing,
  correction,
}: WeighingProps & { correction: Correction }): ReactElement {
  const { t } = useTranslation();
  const format = useWeighingFormat(weighing);
  const row = formatCorrectionRow(correction, format);
  const arm = `${t('balance.arm')} ${joinFigure(formatQuantity(correction.arm, 'length', format))}`;
  const volume = describeCorrectionVolume(row, t);
  return (
    <Row
      title={describeCorrection(correction, t)}
      subtitle={joinDetails(volume, preventLineBreaks(arm))}
      trailing={
        <Figure
          size="small"
          value={row.weight}
          unit={getUnitSymbol('weight', format.displayUnitSystem)}
        />
      }
      onPress={() =>
        router.push(getCorrectionFormRoute(weighing.id, { correctionId: correction.id }))
      }
    />
  );
}

function ResultPreview({ weighing }: WeighingProps): ReactElement {
  const { t } = useTranslation();
  const format = useWeighingFormat(weighing);
  const result = calculateResult(weighing);
  if (result === null)
    return <Notice tone="danger" message={t('corrections.errors.totalLeavesNoWeight')} />;

  const figures = formatKeyFigures(result, weighing.templateSnapshot, format);
  return (
    <Card>
      <StatRow>
        <Stat label={t(`balance.resultKind.${figures.kind}`)} {...figures.weight} />
        <Stat label={t('balance.cg')} {...figures.cg} />
      </StatRow>
    </Card>
  );
}
