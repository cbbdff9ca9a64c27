import { screen } from '@testing-library/react-native';

import { fillField, pressControl } from '../../../dev/testing/interactions';
import { renderApp } from '../../../dev/testing/render-app';

import catalogue from '@/db/predefined-templates.json';
import { findTemplate, listTemplateSummaries } from '@/db/repositories/templates';

const findByKey = (key) => catalogue.templates.find((template) => template.key === key);
const skyhawk = findByKey('cessna-172s-skyhawk-sp');

function findUserTemplate(database) {
  const { id } = listTemplateSummaries(database).find(({ isPredefined }) => !isPredefined);
  return findTemplate(database, id);
}

test('a predefined template is read-only, with its figures, sources and a request to check', async () => {
  await renderApp({ url: `/templates/${skyhawk.id}`, settings: { decimals: 0 } });
  expect(screen.getByText('−6.80 in')).toBeOnTheScreen();
  expect(screen.getByText('Check against the aircraft’s own manual')).toBeOnTheScreen();
  expect(screen.getByRole('link', { name: /airplane weighing form/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Save|Delete/ })).toBeNull();
});

test('the sheet can be read in the other unit system', async () => {
  await renderApp({ url: `/templates/${skyhawk.id}` });
  await pressControl('lb · in');
  expect(screen.getByText('−173 mm')).toBeOnTheScreen();
});

test('the sheet says which figures are missing, in the language of the app', async () => {
  await renderApp({
    url: `/templates/${findByKey('cessna-152').id}`,
    settings: { language: 'fr' },
  });
  expect(screen.getAllByText('À mesurer')).toHaveLength(3);
  expect(screen.getByText('Face avant de la cloison pare-feu.')).toBeOnTheScreen();
  expect(screen.getByText(/Aucune limite connue/)).toBeOnTheScreen();
});

test('a predefined template can be hidden and restored', async () => {
  const { database } = await renderApp({ url: `/templates/${skyhawk.id}` });
  await pressControl('Hide');
  expect(findTemplate(database, skyhawk.id).isHidden).toBe(true);
  await pressControl('Restore');
  expect(findTemplate(database, skyhawk.id).isHidden).toBe(false);
});

test('an unchanged duplicate keeps the citation and returns to the list', async () => {
  const app = await renderApp({ url: '/templates' });
  await fillField('Search brand or model', '172S');
  await pressControl(/172S Skyhawk SP/);
  await pressControl('Duplicate');
  await pressControl('Save');
  expect(app.getPathname()).toBe('/templates');
  expect(findUserTemplate(app.database)).toMatchObject({
    model: '172S Skyhawk SP (copy)',
    sources: skyhawk.sources,
    armBasis: 'nominal',
  });
});

test('a duplicate with a changed arm has no citation, and the original is intact', async () => {
  const app = await renderApp({ url: `/templates/${skyhawk.id}` });
  await pressControl('Duplicate');
  await fillField('Point 1 arm', '-7');
  await pressControl('Save');
  const duplicate = findUserTemplate(app.database);
  expect(duplicate).toMatchObject({ sources: [], armBasis: null });
  expect(findTemplate(app.database, skyhawk.id)).toMatchObject(skyhawk);

  await app.restart(`/templates/${duplicate.id}`);
  expect(screen.getByLabelText('Point 1 arm')).toHaveDisplayValue('−7');
  expect(screen.queryByText(/airplane weighing form/)).toBeNull();
});

test('a missing template leads back to the list', async () => {
  const app = await renderApp({ url: '/templates/missing' });
  expect(screen.getByText('This template no longer exists')).toBeOnTheScreen();
  await pressControl('See all templates');
  expect(app.getPathname()).toBe('/templates');
});
