import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { useSettings } from '@/store/settings';
import { palettes } from '@/theme';

import { fillField } from '../../../dev/testing/interactions';
import { renderApp } from '../../../dev/testing/render-app';

const renderSettings = () => renderApp({ url: '/settings' });
const selectOption = (name) => userEvent.press(screen.getByRole('radio', { name }));

test('updates the example as the units and the decimal places change', async () => {
  await renderSettings();
  expect(screen.getByText('752.4 kg')).toBeOnTheScreen();
  await selectOption('Imperial');
  expect(screen.getByText('1,658.7 lb')).toBeOnTheScreen();
  await selectOption('0');
  expect(screen.getByText('1,659 lb')).toBeOnTheScreen();
});

test('changes the language at once', async () => {
  await renderSettings();
  await selectOption('Français');
  expect(screen.getByRole('heading', { name: 'Réglages' })).toBeOnTheScreen();
  expect(screen.getByText('752,4 kg')).toBeOnTheScreen();
});

test('overrides the system appearance', async () => {
  await renderSettings();
  await selectOption('Dark');
  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: palettes.dark.text,
  });
});

test('keeps choices and text after a restart', async () => {
  const app = await renderSettings();
  await selectOption('4 s');
  await selectOption('US Letter');
  await fillField('Company name', ' A & B "Air" ');
  await app.restart('/settings');
  expect(screen.getByRole('radio', { name: '4 s' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'US Letter' })).toBeChecked();
  expect(screen.getByLabelText('Company name')).toHaveDisplayValue('A & B "Air"');
});

test('keeps a trailing space while the user types', async () => {
  await renderSettings();
  await fillField('Company name', 'Air ');
  expect(screen.getByLabelText('Company name')).toHaveDisplayValue('Air ');
});

test('refuses an overlong name at its field and keeps the text', async () => {
  await renderSettings();
  await fillField('Company name', 'x'.repeat(121));
  fireEvent(screen.getByLabelText('Company name'), 'blur');
  expect(screen.getByText('Too long: use at most 120 characters.')).toBeOnTheScreen();
  expect(useSettings.getState().companyName).toBe('');
});

test('reverts a choice that cannot be stored, and says so', async () => {
  const { services } = await renderSettings();
  jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValue(new Error('I/O error'));
  await selectOption('Imperial');
  expect(await screen.findByText(/did not work/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Metric' })).toBeChecked();
});

test('keeps text that cannot be stored, with the error at its field', async () => {
  const { services } = await renderSettings();
  jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValue(new Error('I/O error'));
  await fillField('Licence number', 'FR.66.0000');
  fireEvent(screen.getByLabelText('Licence number'), 'blur');
  expect(screen.getByLabelText('Licence number')).toHaveDisplayValue('FR.66.0000');
  expect(screen.getByText(/did not work/)).toBeOnTheScreen();
});
