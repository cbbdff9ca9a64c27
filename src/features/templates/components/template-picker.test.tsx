import { fireEvent, screen } from '@testing-library/react-native';

import { storeTemplate } from '../../../../dev/testing/store-records';
import { fillField, pressControl } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/render-app';
import { buildTemplate } from '../../../../dev/testing/weighing-builders';

async function searchPicker(query) {
  const app = await renderApp({
    url: '/weighing/new',
    prepare: ({ database }) => storeTemplate(database, buildTemplate({ isHidden: true })),
  });
  await pressControl('Template');
  fireEvent.changeText(screen.getByRole('searchbox'), query);
  return app;
}

test('choosing a template closes the picker and fills the field', async () => {
  await searchPicker('cessna 172s');
  await pressControl(/172S Skyhawk SP/);
  expect(screen.queryByRole('searchbox')).toBeNull();
  expect(screen.getByRole('button', { name: 'Template' })).toHaveTextContent(/172S Skyhawk SP/);
});

test('a hidden template is not offered', async () => {
  await searchPicker('T-100 testcraft');
  expect(screen.getByText('No template matches')).toBeOnTheScreen();
});

test('with no match, a template can be made and is then offered', async () => {
  const app = await searchPicker('Bristell');
  await pressControl('New template');
  expect(screen.queryByText('Choose a template')).toBeNull();
  await pressControl('Brand');
  await pressControl('ATEC');
  await fillField('Model name', 'Bristell B23');
  screen.getAllByLabelText(/^Point \d arm$/).forEach((field) => fireEvent.changeText(field, '500'));
  await pressControl('Save');
  expect(app.getPathname()).toBe('/weighing/new');
  expect(screen.getByRole('button', { name: /Bristell B23/ })).toBeOnTheScreen();
});
