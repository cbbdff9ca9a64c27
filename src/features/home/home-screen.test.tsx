import { screen, userEvent } from '@testing-library/react-native';

import { pressControl } from '../../../dev/testing/interactions';
import { storeReportRows, storeWeighing } from '../../../dev/testing/store-records';
import { advanceTime, renderApp } from '../../../dev/testing/render-app';
import { buildDraft, buildTemplate } from '../../../dev/testing/weighing-builders';

function renderDrafts(...draftOverrides) {
  return renderApp({
    prepare: ({ database }) =>
      draftOverrides.map((overrides) => {
        const draft = buildDraft(buildTemplate(), overrides);
        storeWeighing(database, draft);
        return draft;
      }),
  });
}

const renderOneReport = () => renderApp({ prepare: ({ database }) => storeReportRows(database) });

test('a fresh install invites a first weighing', async () => {
  await renderApp();

  expect(screen.getByText('No reports yet – start a new weighing')).toBeOnTheScreen();
});

test('shows the last five reports that were saved', async () => {
  await renderApp({
    prepare: ({ database }) => {
      for (let savedAt = 1; savedAt <= 6; savedAt += 1) {
        storeReportRows(database, { registration: `N${savedAt}`, savedAt });
      }
    },
  });

  const registrations = screen.getAllByText(/^N\d$/).map((text) => text.props.children);

  expect(registrations).toEqual(['N6', 'N5', 'N4', 'N3', 'N2']);
});

test('a report shows its kind of weight, the figure and the limit status', async () => {
  await renderOneReport();

  expect(screen.getByRole('button', { name: 'F-GXYZ' })).toHaveTextContent(
    /As weighed1,000 kg.*No limits set/,
  );
});

test.each([
  ['New weighing', '/weighing/new'],
  ['Templates', '/templates'],
  ['See all', '/history'],
])('%s opens %s', async (name, expectedPathname) => {
  const app = await renderOneReport();

  await userEvent.press(screen.getAllByRole('button', { name })[0]);

  expect(app.getPathname()).toBe(expectedPathname);
});

test('a row opens its report', async () => {
  const app = await renderOneReport();

  await pressControl('F-GXYZ');

  expect(app.getPathname()).toBe(`/reports/${app.prepared.report.id}`);
});

test('Resume opens the step that the weighing was left on', async () => {
  const app = await renderDrafts({ step: 'scales' });

  await pressControl('Resume F-GXYZ');

  expect(app.getPathname()).toBe(`/weighing/${app.prepared[0].id}/scales`);
});

test('a weighing with no registration is named by its aircraft', async () => {
  await renderDrafts({ registration: '' });

  expect(screen.getByRole('button', { name: 'Resume Testcraft T-100' })).toBeOnTheScreen();
});

test('Discard removes only that weighing, after confirmation', async () => {
  await renderDrafts({ registration: 'F-GXYZ' }, { registration: 'TC-ABC' });

  await pressControl('Discard F-GXYZ');
  await userEvent.press(await screen.findByLabelText('Discard'));
  await advanceTime(200);

  expect(screen.queryByText('F-GXYZ')).toBeNull();
  expect(screen.getByText('TC-ABC')).toBeOnTheScreen();
});
