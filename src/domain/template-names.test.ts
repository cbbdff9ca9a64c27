import { buildTemplate } from '../../dev/testing/weighing-builders';

import { createBrandNameSchema, createCopyModel, findTemplateByModel } from './template-names';

const brandId = 'test-brand';

test('a brand name loses its surplus spaces', () => {
  expect(createBrandNameSchema([]).parse('  Avions   Robin ')).toBe('Avions Robin');
});

test.each(['TUSAŞ', 'tusas', ' Tusaş\u200B'])('the brand name %j is taken by Tusaş', (name) => {
  expect(createBrandNameSchema([{ name: 'Tusaş' }]).safeParse(name).success).toBe(false);
});

test('a predefined model is found by its name in any language', () => {
  const template = buildTemplate({ model: { en: 'X (tanks)', fr: 'X (réservoirs)', tr: 'X' } });
  expect(findTemplateByModel([template], { brandId, model: 'x (reservoirs)' })).toBe(template);
});

test('a copy takes the first free number', () => {
  const templates = ['D112 (copy)', 'D112 (copy 2)'].map((model) => buildTemplate({ model }));
  expect(createCopyModel(templates, { brandId, model: 'D112' }, 'copy')).toBe('D112 (copy 3)');
});

test('the name of a copy fits the length limit', () => {
  expect(createCopyModel([], { brandId, model: 'x'.repeat(60) }, 'copy')).toBe(
    `${'x'.repeat(53)} (copy)`,
  );
});
