import { createTestDatabase } from '../../dev/testing/create-test-database';
import { storeTemplate } from '../../dev/testing/store-records';
import { buildTemplate } from '../../dev/testing/weighing-builders';

import catalogue from './predefined-templates.json';
import { listBrands } from './repositories/brands';
import { findTemplate, listTemplateSummaries, setTemplateHidden } from './repositories/templates';
import { seedCatalogue } from './seed';

const [firstTemplate] = catalogue.templates;
const nextCatalogue = {
  ...catalogue,
  version: catalogue.version + 1,
  templates: [{ ...firstTemplate, maxTakeoffWeight: 315 }, ...catalogue.templates.slice(1)],
};

let database;
beforeEach(async () => {
  database = await createTestDatabase();
});

test('the first launch stores the whole catalogue as predefined', () => {
  expect(listBrands(database)).toMatchObject(
    catalogue.brands.map((brand) => ({ ...brand, isPredefined: true })),
  );
  expect(catalogue.templates.map(({ id }) => findTemplate(database, id))).toMatchObject(
    catalogue.templates.map((template) => ({ ...template, isPredefined: true, isHidden: false })),
  );
});

test('a later launch starts no transaction', () => {
  const transaction = jest.spyOn(database, 'transaction');
  seedCatalogue(database);
  expect(transaction).not.toHaveBeenCalled();
});

test('seeding the same rows again changes nothing', () => {
  const readRows = () =>
    listTemplateSummaries(database).map(({ id }) => findTemplate(database, id));
  const expectedRows = readRows();
  seedCatalogue(database, { ...catalogue, version: catalogue.version + 1 });
  expect(readRows()).toEqual(expectedRows);
});

test('a newer catalogue updates a template and keeps it hidden', () => {
  setTemplateHidden(database, firstTemplate.id, true);
  seedCatalogue(database, nextCatalogue);
  expect(findTemplate(database, firstTemplate.id)).toMatchObject({
    maxTakeoffWeight: 315,
    isHidden: true,
  });
});

test('an older catalogue does not undo a correction', () => {
  seedCatalogue(database, nextCatalogue);
  seedCatalogue(database);
  expect(findTemplate(database, firstTemplate.id).maxTakeoffWeight).toBe(315);
});

test("a new predefined brand and model leave the user's own of the same names intact", () => {
  const userTemplate = buildTemplate({ brandName: 'Jodel', model: 'D112' });
  storeTemplate(database, userTemplate);
  const points = firstTemplate.points.map((point) => ({ ...point, id: `new-${point.id}` }));
  seedCatalogue(database, {
    version: catalogue.version + 1,
    brands: [{ id: 'jodel', name: 'Jodel' }],
    templates: [{ ...firstTemplate, id: 'd112', brandId: 'jodel', model: 'D112', points }],
  });

  expect(findTemplate(database, userTemplate.id)).toEqual(userTemplate);
  expect(findTemplate(database, 'd112')).toMatchObject({ brandName: 'Jodel', isPredefined: true });
});

test('a failed update changes nothing and is tried again', () => {
  const orphan = { ...firstTemplate, id: 'orphan', brandId: 'missing' };
  expect(() =>
    seedCatalogue(database, { ...nextCatalogue, templates: [...nextCatalogue.templates, orphan] }),
  ).toThrow();
  expect(findTemplate(database, firstTemplate.id).maxTakeoffWeight).toBeNull();

  seedCatalogue(database, nextCatalogue);
  expect(findTemplate(database, firstTemplate.id).maxTakeoffWeight).toBe(315);
});
