import referenceBalances from '../../dev/testing/fixtures/reference-empty-balances.json';

import { findMisplacedPosition } from '@/domain/arms';
import { LANGUAGES, NUMBER_SEPARATORS, resolveText } from '@/domain/language';
import { getLimitStatus } from '@/domain/limits';
import { createFormValues } from '@/domain/template-form';
import { createTemplateFormSchema } from '@/domain/template-validation';

import catalogue from './predefined-templates.json';

const { brands, templates } = catalogue;
const referencedTemplates = templates
  .filter(({ key }) => key in referenceBalances)
  .map((template) => ({ ...template, ...referenceBalances[template.key] }));

function listKeysFailing(candidates, isValid) {
  expect(candidates.length).toBeGreaterThan(0);
  return candidates.filter((template) => !isValid(template)).map(({ key }) => key);
}

function listNumbers(text, language) {
  const { decimal, group } = NUMBER_SEPARATORS[language];
  const numbers = resolveText(text, language).match(/((?<!\w)[-−])?\d+([.,\u00A0]\d+)*/g) ?? [];
  return numbers
    .map((number) => number.replaceAll(group, '').replace(decimal, '.').replace('−', '-'))
    .sort();
}

test('every id and key is unique', () => {
  const points = templates.flatMap((template) => template.points);
  const identifiers = [
    ...[...brands, ...templates, ...points].map(({ id }) => id),
    ...templates.map(({ key }) => key),
  ];
  expect(new Set(identifiers).size).toBe(identifiers.length);
});

test('every template has a datum and a source', () => {
  expect(
    listKeysFailing(templates, ({ datumNote, sources }) => datumNote !== '' && sources.length > 0),
  ).toEqual([]);
});

test.each(LANGUAGES)(
  'every template passes the rules of the editor in %s, arms aside',
  (language) => {
    const schema = createTemplateFormSchema(templates, 'new');
    expect(
      listKeysFailing(templates, (template) => {
        const values = createFormValues(template, language);
        const points = values.points.map((point) => ({ ...point, arm: point.arm ?? 0 }));
        return schema.safeParse({ ...values, brandId: 'new', points }).success;
      }),
    ).toEqual([]);
  },
);

test('a template has all of its arms and their basis, or neither', () => {
  expect(
    listKeysFailing(templates, ({ points, armBasis }) =>
      points.every(({ arm }) => (arm === null) === (armBasis === null)),
    ),
  ).toEqual([]);
});

test('a nose wheel is forward of the main wheels and a tail wheel aft', () => {
  expect(listKeysFailing(templates, ({ points }) => !findMisplacedPosition(points))).toEqual([]);
});

test.each(['fr', 'tr'])('the %s text has the numbers of the English', (language) => {
  const texts = templates.flatMap(({ model, datumNote, levellingNote, limitNote }) => [
    model,
    datumNote,
    levellingNote,
    limitNote,
  ]);
  expect(texts.map((text) => listNumbers(text, language))).toEqual(
    texts.map((text) => listNumbers(text, 'en')),
  );
});

describe('against the published empty weight and CG of an aircraft of the type', () => {
  test('every reference belongs to a template', () => {
    expect(referencedTemplates).toHaveLength(Object.keys(referenceBalances).length);
  });

  test('the empty weight is 40 to 80 % of the maximum take-off weight', () => {
    expect(
      listKeysFailing(
        referencedTemplates.filter(({ maxTakeoffWeight }) => maxTakeoffWeight !== null),
        ({ weight, maxTakeoffWeight }) =>
          weight > 0.4 * maxTakeoffWeight && weight < 0.8 * maxTakeoffWeight,
      ),
    ).toEqual([]);
  });

  test('the CG lies between the wheels', () => {
    expect(
      listKeysFailing(
        referencedTemplates.filter(({ armBasis }) => armBasis !== null),
        ({ cg, points }) =>
          points.some(({ arm }) => arm < cg) && points.some(({ arm }) => arm > cg),
      ),
    ).toEqual([]);
  });

  test('the CG lies in the forward half of the chord', () => {
    expect(
      listKeysFailing(
        referencedTemplates.filter(({ macLength }) => macLength !== null),
        ({ cg, lemac, macLength }) => cg > lemac && cg < lemac + macLength / 2,
      ),
    ).toEqual([]);
  });

  test('the CG is within the limits, or outside by less than their range', () => {
    expect(
      listKeysFailing(
        referencedTemplates.filter(({ fwdLimit }) => fwdLimit !== null),
        ({ cg, fwdLimit, aftLimit }) => {
          const range = aftLimit - fwdLimit;
          const widenedLimits = { fwdLimit: fwdLimit - range, aftLimit: aftLimit + range };
          return getLimitStatus(cg, widenedLimits) === 'within';
        },
      ),
    ).toEqual([]);
  });
});
