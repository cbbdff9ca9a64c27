import { buildTemplate } from '../../dev/testing/weighing-builders';

import { createFormValues } from './template-form';
import { createTemplateFormSchema } from './template-validation';

const values = createFormValues(buildTemplate(), 'en');
const storedTemplate = buildTemplate({ model: 'Émeraude' });

function listErrors(changes, templates = [storedTemplate], templateId = 'new') {
  const { error } = createTemplateFormSchema(templates, templateId).safeParse({
    ...values,
    ...changes,
  });
  return (error?.issues ?? []).map(({ path, message }) => `${path.join('.')}: ${message}`);
}

function createPoints(...arms) {
  return arms.map((arm, index) => ({ label: `Jack ${index}`, position: 'other', arm }));
}

test.each([
  ['a model of 60 characters', { model: 'x'.repeat(60) }],
  ['negative and zero arms', { points: createPoints(-6.8, 0) }],
  ['six points', { points: createPoints(1, 2, 3, 4, 5, 6) }],
  ['one limit alone', { fwdLimit: 900 }],
  ['negative limits', { fwdLimit: -4.4, aftLimit: -1 }],
  ['a LEMAC of 0 with no chord length', { lemac: 0 }],
  ["another brand's model", { brandId: 'other-brand', model: 'Émeraude' }],
])('accepts %s', (_title, changes) => {
  expect(listErrors(changes)).toEqual([]);
});

test.each([
  [{ brandId: null }, 'brandId: templates.errors.brandRequired'],
  [{ model: ' \u200B ' }, 'model: common.required'],
  [{ model: 'x'.repeat(61) }, 'model: common.tooLong'],
  [{ model: ' EMERAUDE ' }, 'model: templates.errors.modelExists'],
  [{ points: createPoints(100, null) }, 'points.1.arm: templates.errors.armRequired'],
  [{ macLength: 0 }, 'macLength: templates.errors.notPositive'],
  [{ maxTakeoffWeight: -1 }, 'maxTakeoffWeight: templates.errors.notPositive'],
  [{ fwdLimit: 900, aftLimit: 800 }, 'fwdLimit: templates.errors.limitOrder'],
  [{ fwdLimit: 900, aftLimit: 900 }, 'fwdLimit: templates.errors.limitOrder'],
  [{ limitNote: 'x'.repeat(2001) }, 'limitNote: common.tooLong'],
])('rejects case %# at its field', (changes, expectedError) => {
  expect(listErrors(changes)).toEqual([expectedError]);
});

test.each([
  ['one point', { points: createPoints(1) }],
  ['seven points', { points: createPoints(1, 2, 3, 4, 5, 6, 7) }],
  ['an infinite arm', { points: createPoints(1, Infinity) }],
  ['unparseable text in an optional field', { lemac: NaN }],
])('rejects %s', (_title, changes) => {
  expect(listErrors(changes)).toHaveLength(1);
});

test('reports the rules across fields together with the errors of single fields', () => {
  const points = createPoints(null, 1).map((point) => ({ ...point, label: 'Jack' }));
  expect(listErrors({ model: 'emeraude', points, fwdLimit: 2, aftLimit: 1 }).sort()).toEqual([
    'fwdLimit: templates.errors.limitOrder',
    'model: templates.errors.modelExists',
    'points.0.arm: templates.errors.armRequired',
    'points.1.label: templates.errors.labelExists',
  ]);
});

test('says when the template that has the name is hidden', () => {
  expect(listErrors({ model: 'Émeraude' }, [{ ...storedTemplate, isHidden: true }])).toEqual([
    'model: templates.errors.hiddenModelExists',
  ]);
});

test('lets a template keep a name that a later catalogue also uses', () => {
  const templates = [buildTemplate({ model: 'Émeraude', isPredefined: true }), storedTemplate];
  expect(listErrors({ model: 'Émeraude' }, templates, storedTemplate.id)).toEqual([]);
});
