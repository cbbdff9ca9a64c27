import { LANGUAGES } from '@/domain/language';
import { getTranslator } from '@/i18n/translate';

import { expectTexts, fillField, openTab, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { beginWeighing, typeWeights } from './support/weighing-steps';

// Three whole jobs, each in every language, with numbers typed as that language writes them.

const EXPECTED = {
  en: {
    points: ['Nose wheel', 'Left main wheel', 'Right main wheel'],
    weight: '1,135.5 lb',
    cg: '29.93 in',
    sixPointWeight: '25,000 kg',
    sixPointCg: '9,600 mm',
  },
  fr: {
    points: ['Roue avant', 'Roue principale gauche', 'Roue principale droite'],
    weight: '1 135,5 lb',
    cg: '29,93 in',
    sixPointWeight: '25 000 kg',
    sixPointCg: '9 600 mm',
  },
  tr: {
    points: ['Burun tekeri', 'Sol ana teker', 'Sağ ana teker'],
    weight: '1.135,5 lb',
    cg: '29,93 in',
    sixPointWeight: '25.000 kg',
    sixPointCg: '9.600 mm',
  },
};

for (const language of LANGUAGES) {
  const t = getTranslator(language);
  const expected = EXPECTED[language];
  const localizeNumber = (text) => (language === 'en' ? text : text.replace('.', ','));

  async function captureTypedWeights(page, points, weights) {
    await typeWeights(page, weights.map(localizeNumber), points, t);
    await pressButton(page, t('weighing.live.capture'));
  }

  async function saveAndShare(app, page) {
    await pressButton(page, t('weighing.result.saveReport'));
    await pressButton(page, t('reports.share'));
    return app.readSharedPdf();
  }

  test.describe(language, () => {
    test('a predefined type with measured arms and full tanks gives its empty weight', async ({
      app,
      page,
    }) => {
      await app.open({ settings: { language, unitSystem: 'imperial' } });
      await beginWeighing(page, '152', 'G-ABCD', t);
      await page
        .getByRole('radio', { name: t('balance.fuelState.full') })
        .first()
        .click();
      await page.getByText(t('weighing.arms.helper')).click();
      await fillField(page, t('weighing.arms.datumToMains'), localizeNumber('47.1'));
      await fillField(page, t('weighing.arms.wheelbase'), localizeNumber('57.9'));
      await pressButton(page, t('weighing.arms.apply'));
      await captureTypedWeights(page, expected.points, ['349.7', '466', '466.8']);
      await pressButton(page, t('balance.fuelType.avgas'));

      // (349.7 × −10.8 + 932.8 × 47.1 − 147 × 42) ÷ 1,135.5
      const { text } = await saveAndShare(app, page);
      expect(text).toContain(`${t('balance.resultKind.emptyWeight')} ${expected.weight}`);
      expect(text).toContain(`${t('balance.centreOfGravity')} ${expected.cg}`);
    });

    test('a six-point type is defined from nothing and weighed', async ({ app, page }) => {
      const points = ['P1', 'P2', 'P3', 'P4', 'P5', 'P6'];
      await app.open({ url: '/templates', settings: { language } });
      await pressButton(page, t('templates.newTemplate'));
      await pressButton(page, t('templates.fields.brand'));
      await page.getByRole('dialog').getByText(t('templates.brand.add')).click();
      await fillField(page, t('templates.brand.name'), 'Hexaplane');
      await page.keyboard.press('Enter');
      await fillField(page, t('templates.fields.model'), 'H-6');
      for (const [index, label] of points.entries()) {
        const number = index + 1;
        if (number > 3) await pressButton(page, t('templates.points.add'));
        await fillField(page, t('templates.points.label', { number }), label);
        await fillField(
          page,
          t('templates.points.arm', { number }),
          [0, 3].includes(index) ? '0' : '10 000',
        );
      }
      await pressButton(page, t('common.save'));
      await openTab(page, t('ui.tabs.home'));
      await beginWeighing(page, 'H-6', 'F-HEXA', t);
      await captureTypedWeights(page, points, ['500', '6000', '6000', '500', '6000', '6000']);

      const { text } = await saveAndShare(app, page);
      expect(text).toContain(`${t('balance.resultKind.asWeighed')} ${expected.sixPointWeight}`);
      expect(text).toContain(`${t('balance.centreOfGravity')} ${expected.sixPointCg}`);
    });

    test("last year's report is found and sent again", async ({ app, page }) => {
      const lastYear = new Date().getFullYear() - 1;
      await app.open({ url: '/history', settings: { language } });
      await app.addSampleData(200);
      const { registration, number } = await app.controlFakes(
        ({ sqliteClient }, year) =>
          sqliteClient.getAllSync(
            `SELECT registration, number FROM reports JOIN weighings ON weighings.id = weighing_id
             WHERE number LIKE '${year}-%' ORDER BY performed_at DESC LIMIT 1 OFFSET 1`,
          )[0],
        lastYear,
      );

      await pressButton(page, t('history.dates.all'));
      await page.getByRole('dialog').getByText(t('history.dates.lastYear')).click();
      await page.getByRole('searchbox').fill(registration.toLowerCase().replace('-', ''));
      await page.getByRole('button', { name: number }).click();
      await expectTexts(page, [t('reports.share')]);
      await pressButton(page, t('reports.share'));

      const { name, text } = await app.readSharedPdf();
      expect(name).toBe(`${registration}_${number}.pdf`);
      expect(text).toContain(registration);
    });
  });
}
