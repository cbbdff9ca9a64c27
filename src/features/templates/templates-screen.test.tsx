import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { storeReportRows, storeTemplate, storeWeighing } from '../../../dev/testing/store-records';
import { fillField, pressControl } from '../../../dev/testing/interactions';
import { renderApp } from '../../../dev/testing/render-app';
import { buildDraft, buildTemplate } from '../../../dev/testing/weighing-builders';

import { listBrands } from '@/db/repositories/brands';
import { findTemplate } from '@/db/repositories/templates';

const template = buildTemplate({ brandName: 'Aéro Club' });

function typeQuery(query) {
  fireEvent.changeText(screen.getByRole('searchbox'), query);
}

function renderList(prepare = ({ database }) => storeTemplate(database, template)) {
  return renderApp({ url: '/templates', prepare });
}

async function submitBrandName(name, buttonName = 'Add') {
  await fillField('Brand name', name);
  await pressControl(buttonName);
}

describe('the list', () => {
  test('a predefined template is under its brand, locked and with no menu', async () => {
    await renderList();
    expect(screen.getByRole('heading', { name: 'ATEC' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /212 Solo/ })).toHaveTextContent(
      /Tailwheel · 3 points · kg, mm.*Predefined/,
    );
    expect(screen.queryByRole('button', { name: 'Actions for 212 Solo' })).toBeNull();
  });

  test('search ignores case and accents', async () => {
    await renderList();
    typeQuery('AERO club');
    expect(screen.getByText('T-100')).toBeOnTheScreen();
    expect(screen.queryByText('212 Solo')).toBeNull();
  });

  test('a search with no match offers a new template', async () => {
    const app = await renderList();
    typeQuery('%');
    expect(screen.getByText('No template matches')).toBeOnTheScreen();
    await userEvent.press(screen.getAllByRole('button', { name: 'New template' }).at(-1));
    expect(app.getPathname()).toBe('/templates/new');
  });
});

describe('deleting and hiding', () => {
  test('a swipe deletes a template after confirmation', async () => {
    const { database } = await renderList();
    fireEvent(screen.getByText('T-100'), 'swipeableOpenStartDrag');
    await pressControl('Delete T-100');
    expect(screen.getByText('Delete “T-100”?')).toBeOnTheScreen();
    await pressControl('Delete');
    expect(screen.queryByText('T-100')).toBeNull();
    expect(findTemplate(database, template.id)).toBeNull();
  });

  test('cancelling the confirmation keeps the template', async () => {
    await renderList();
    await pressControl('Actions for T-100');
    await pressControl('Delete');
    await pressControl('Cancel');
    expect(screen.getByText('T-100')).toBeOnTheScreen();
  });

  test.each([
    ['a report', ({ database }) => storeReportRows(database, { template })],
    ['a draft', ({ database }) => storeWeighing(database, buildDraft(template))],
  ])('a template that %s uses is hidden instead of deleted', async (_title, prepare) => {
    const { database } = await renderList(prepare);
    await pressControl('Actions for T-100');
    await pressControl('Delete');
    expect(screen.getByText('“T-100” is in use')).toBeOnTheScreen();
    await pressControl('Hide');
    expect(screen.queryByText('T-100')).toBeNull();
    expect(findTemplate(database, template.id).isHidden).toBe(true);
  });

  test('restoring the last hidden template returns to the available ones', async () => {
    await renderList(({ database }) => storeTemplate(database, { ...template, isHidden: true }));
    await pressControl('Hidden (1)', 'radio');
    await pressControl('Restore T-100');
    expect(screen.getByRole('button', { name: 'Actions for T-100' })).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
  });
});

describe('brands', () => {
  test('an added brand is listed, and its first template has it preselected', async () => {
    await renderList();
    await pressControl('Add brand');
    await submitBrandName('  Aeronca ');
    await pressControl(/Add a template for this brand/);
    expect(screen.getByRole('button', { name: 'Brand' })).toHaveTextContent(/Aeronca/);
  });

  test.each([
    [' ', 'This is required.'],
    ['CESSNA', 'This brand already exists.'],
    ['x'.repeat(121), 'Too long: use at most 120 characters.'],
  ])('invalid name %# stays in the dialog with its error', async (name, expectedError) => {
    await renderList();
    await pressControl('Add brand');
    await submitBrandName(name);
    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(screen.getByLabelText('Brand name')).toHaveDisplayValue(name);
  });

  test('a brand can be renamed to another spelling of its own name', async () => {
    const { database } = await renderList();
    await pressControl('Actions for Aéro Club');
    await pressControl('Rename brand');
    await submitBrandName('Aero club', 'Save');
    expect(findTemplate(database, template.id).brandName).toBe('Aero club');
  });

  test('a brand with only a hidden template cannot be deleted', async () => {
    await renderList(({ database }) => storeTemplate(database, { ...template, isHidden: true }));
    await pressControl('Actions for Aéro Club');
    expect(screen.getByRole('button', { name: 'Delete brand' })).toBeDisabled();
  });

  test('an empty brand can be deleted', async () => {
    const { database } = await renderList();
    await pressControl('Add brand');
    await submitBrandName('Aeronca');
    await pressControl('Actions for Aeronca');
    await pressControl('Delete brand');
    expect(listBrands(database).map(({ name }) => name)).not.toContain('Aeronca');
  });
});
