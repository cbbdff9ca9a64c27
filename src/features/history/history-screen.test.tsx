import { act, fireEvent, screen, userEvent, within } from '@testing-library/react-native';
import { subYears } from 'date-fns/subYears';
import { router } from 'expo-router';

import { getButton, pressControl } from '../../../dev/testing/interactions';
import { storeCapturedWeighing, storeReportRows } from '../../../dev/testing/store-records';
import { advanceTime, renderApp } from '../../../dev/testing/render-app';
import { buildCorrection, buildTemplate } from '../../../dev/testing/weighing-builders';
import { HISTORY_PAGE_SIZE } from './use-report-pages';

const getTime = (localDateTime) => new Date(localDateTime).getTime();
const queryRegistrations = () =>
  screen.queryAllByText(/^(F-GXYZ|TC-ABC|G-ABCD)$/).map((text) => text.props.children);

function renderHistory(reports, settings = {}) {
  return renderApp({
    url: '/history',
    settings,
    prepare: ({ database }) => reports.map((options) => storeReportRows(database, options)),
  });
}

function renderThreeReports() {
  const retiredTemplate = buildTemplate({ model: 'Retired', isHidden: true });
  return renderHistory([
    { registration: 'F-GXYZ', performedAt: getTime('2026-12-01T00:00') },
    { registration: 'TC-ABC', performedAt: getTime('2027-01-08T23:59') },
    { registration: 'G-ABCD', performedAt: getTime('2026-12-18T10:00'), template: retiredTemplate },
  ]);
}

async function pickDate(fieldLabel, localDateTime) {
  await pressControl(fieldLabel);
  fireEvent(screen.getByTestId('date-picker'), 'confirm', new Date(localDateTime));
}

test('a fresh install has no saved reports, and no filters', async () => {
  await renderHistory([]);

  expect(screen.getByText('No saved reports')).toBeOnTheScreen();
  expect(screen.queryByRole('searchbox')).toBeNull();
});

test('lists the reports newest first, under their months', async () => {
  await renderThreeReports();

  const texts = screen.getAllByText(/^(\w+ 202\d|\d reports?|F-GXYZ|TC-ABC|G-ABCD)$/);

  expect(texts.flatMap((text) => text.props.children)).toEqual([
    ...['JANUARY 2027', '1 report', 'TC-ABC'],
    ...['DECEMBER 2026', '2 reports', 'G-ABCD', 'F-GXYZ'],
  ]);
});

test('a card shows the figures in the units of Settings', async () => {
  const template = buildTemplate({ lemac: 700, macLength: 1200, fwdLimit: 850, aftLimit: 1000 });
  await renderHistory([{ template }], { unitSystem: 'imperial' });

  expect(getButton('F-GXYZ')).toHaveTextContent(/Forward of limit.*2,204.6 lb32.28 in10.0 % MAC/);
});

test.each([
  ['As weighed', { fuelState: 'full' }],
  ['Corrected weight', { corrections: [buildCorrection()] }],
  ['Empty weight', { fuelState: 'unusableOnly' }],
])('a card names its weight "%s"', async (expectedKind, report) => {
  await renderHistory([report]);

  expect(getButton('F-GXYZ')).toHaveTextContent(expectedKind, { exact: false });
});

test('only the older report is marked as superseded', async () => {
  await renderApp({
    url: '/history',
    prepare: ({ database }) => {
      const older = storeReportRows(database, { number: '2026-001', performedAt: 0 });
      storeReportRows(database, { number: '2027-001', supersedes: older });
    },
  });

  expect(within(getButton(/2026-001/)).getByText('Superseded')).toBeOnTheScreen();
  expect(within(getButton(/2027-001/)).queryByText('Superseded')).toBeNull();
});

test('reports that share a number are both marked', async () => {
  await renderHistory([{ number: '2027-001' }, { number: '2027-001' }]);

  expect(screen.getAllByText('Duplicate number')).toHaveLength(2);
});

test('a card opens its report', async () => {
  const app = await renderHistory([{}]);

  await pressControl('F-GXYZ');

  expect(app.getPathname()).toBe(`/reports/${app.prepared[0].report.id}`);
});

test('the end of the list loads the next page', async () => {
  const firstPage = Array(HISTORY_PAGE_SIZE).fill({ performedAt: getTime('2027-01-08T09:00') });

  await renderHistory([...firstPage, { performedAt: getTime('2026-05-01T09:00') }]);

  expect(await screen.findByText('MAY 2026')).toBeOnTheScreen();
});

test('a deleted report is gone on the way back to the list', async () => {
  await renderThreeReports();

  await pressControl('TC-ABC');
  await pressControl('Delete report');
  await userEvent.press(screen.getByLabelText('Delete'));
  await advanceTime(500);

  expect(queryRegistrations()).toEqual(['G-ABCD', 'F-GXYZ']);
});

test('a saved report appears in a list that is already open', async () => {
  const app = await renderThreeReports();
  const weighing = storeCapturedWeighing(app, { registration: 'N123AB' });
  act(() => router.push(`/weighing/${weighing.id}/result`));

  await pressControl('Save report');
  await pressControl('Back');

  expect(getButton(/N123AB/)).toHaveTextContent(/No. 2027-001/);
});

test('filters by part of a registration', async () => {
  await renderThreeReports();

  await userEvent.type(screen.getByRole('searchbox', { name: 'Registration' }), 'fgx');

  expect(queryRegistrations()).toEqual(['F-GXYZ']);
});

test('filters by a hidden template', async () => {
  await renderThreeReports();

  await pressControl('All templates');
  await pressControl('Hidden template');

  expect(queryRegistrations()).toEqual(['G-ABCD']);
});

test('filters by last year', async () => {
  await renderHistory([
    { registration: 'TC-ABC', performedAt: Date.now() },
    { registration: 'F-GXYZ', performedAt: subYears(Date.now(), 1).getTime() },
  ]);

  await pressControl('Any date');
  await pressControl('Last year');

  expect(queryRegistrations()).toEqual(['F-GXYZ']);
});

test('filters by chosen dates, both included', async () => {
  await renderThreeReports();

  await pressControl('Any date');
  await pressControl('Choose dates…');
  await pickDate('From', '2026-12-18T15:00');
  await pickDate('To', '2027-01-08T08:00');

  expect(queryRegistrations()).toEqual(['TC-ABC', 'G-ABCD']);
});

test('the date chip asks for dates while the custom range is empty', async () => {
  await renderThreeReports();

  await pressControl('Any date');
  await pressControl('Choose dates…');
  await screen.findByRole('button', { name: 'From' });

  expect(screen.getByRole('button', { name: 'Choose dates…' })).toBeOnTheScreen();
  expect(screen.queryByText('Any date')).toBeNull();
});

test('an end date before the start date moves the start', async () => {
  await renderThreeReports();

  await pressControl('Any date');
  await pressControl('Choose dates…');
  await pickDate('From', '2027-01-08T08:00');
  await pickDate('To', '2026-12-18T15:00');

  expect(queryRegistrations()).toEqual(['G-ABCD']);
});

test('a filter with no match says so, and can be cleared', async () => {
  await renderThreeReports();
  await userEvent.type(screen.getByRole('searchbox'), 'N1');
  expect(screen.getByText('No matching reports')).toBeOnTheScreen();

  await pressControl('Clear filters');

  expect(queryRegistrations()).toHaveLength(3);
});

test('exports the filtered reports through the share sheet', async () => {
  const { services } = await renderThreeReports();
  await userEvent.type(screen.getByRole('searchbox'), 'abc');

  await pressControl('Export as CSV');

  const [{ name, mimeType, bytes }] = services.sharedFiles;
  expect([name, mimeType]).toEqual([expect.stringMatching(/^Weighing-history_.*csv$/), 'text/csv']);
  expect(
    Buffer.from(bytes)
      .toString()
      .match(/F-GXYZ|TC-ABC|G-ABCD/g),
  ).toEqual(['TC-ABC', 'G-ABCD']);
});

test('an export on a full disk names the cause and can be tried again', async () => {
  const { services } = await renderThreeReports();
  services.files.setAvailableBytes(0);

  await pressControl('Export as CSV');

  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export as CSV' })).toBeEnabled();
});
