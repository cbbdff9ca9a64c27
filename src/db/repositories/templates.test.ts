import { createTestDatabase } from '../../../dev/testing/create-test-database';
import { storeTemplate } from '../../../dev/testing/store-records';
import { buildDraft, buildTemplate } from '../../../dev/testing/weighing-builders';
import catalogue from '../predefined-templates.json';

import { deleteUserBrand, listBrands, saveBrand } from './brands';
import {
  deleteUserTemplate,
  findTemplate,
  isTemplateUsed,
  listTemplateSummaries,
  saveTemplate,
  setTemplateHidden,
} from './templates';
import { findWeighing, insertWeighing } from './weighings';

let database;
let template;
beforeEach(async () => {
  database = await createTestDatabase();
  template = buildTemplate({ model: `O'Brien "100%"` });
  storeTemplate(database, template);
});

const listBrandIds = () => listBrands(database).map(({ id }) => id);

describe('templates', () => {
  test('a template reads back as it was saved', () => {
    expect(findTemplate(database, template.id)).toEqual(template);
  });

  test('a model that looks like JSON stays text', () => {
    saveTemplate(database, { ...template, model: '152' });
    expect(findTemplate(database, template.id).model).toBe('152');
  });

  test('saving again replaces the points and keeps their new order', () => {
    const points = [template.points[2], template.points[0]];
    saveTemplate(database, { ...template, points });
    expect(findTemplate(database, template.id).points).toEqual(points);
  });

  test('a failed save keeps the previous template', () => {
    const points = [template.points[0], template.points[0]];
    expect(() => saveTemplate(database, { ...template, model: 'Other', points })).toThrow();
    expect(findTemplate(database, template.id)).toEqual(template);
  });

  test('a summary has the point count, and lists a hidden template too', () => {
    setTemplateHidden(database, template.id, true);
    expect(listTemplateSummaries(database).filter(({ isHidden }) => isHidden)).toMatchObject([
      { id: template.id, model: template.model, pointCount: 3 },
    ]);
  });

  test('an unused template can be deleted', () => {
    expect(isTemplateUsed(database, template.id)).toBe(false);
    deleteUserTemplate(database, template.id);
    expect(findTemplate(database, template.id)).toBeNull();
  });

  test('a draft counts as use and prevents deletion', () => {
    insertWeighing(database, buildDraft(template));
    expect(isTemplateUsed(database, template.id)).toBe(true);
    expect(() => deleteUserTemplate(database, template.id)).toThrow();
    expect(findTemplate(database, template.id)).toEqual(template);
  });

  test('a predefined template is never deleted', () => {
    deleteUserTemplate(database, catalogue.templates[0].id);
    expect(findTemplate(database, catalogue.templates[0].id)).not.toBeNull();
  });
});

describe('brands', () => {
  test('renaming a brand renames it on its templates and not on a weighing', () => {
    const draft = buildDraft(template);
    insertWeighing(database, draft);
    saveBrand(database, { id: template.brandId, name: 'Jodel', isPredefined: false, updatedAt: 1 });
    expect(findTemplate(database, template.id).brandName).toBe('Jodel');
    expect(findWeighing(database, draft.id)).toEqual(draft);
  });

  test('a brand can be deleted only once it has no template', () => {
    expect(() => deleteUserBrand(database, template.brandId)).toThrow();
    deleteUserTemplate(database, template.id);
    deleteUserBrand(database, template.brandId);
    expect(listBrandIds()).not.toContain(template.brandId);
  });

  test('a predefined brand is never deleted', () => {
    saveBrand(database, { id: 'empty', name: 'Empty', isPredefined: true, updatedAt: 0 });
    deleteUserBrand(database, 'empty');
    expect(listBrandIds()).toContain('empty');
  });
});
