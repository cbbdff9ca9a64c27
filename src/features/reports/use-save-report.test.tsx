import { screen, userEvent } from '@testing-library/react-native';

import { findReportId } from '@/db/repositories/reports';
import { findWeighing, updateWeighing } from '@/db/repositories/weighings';

import { advanceTime, renderApp } from '../../../dev/testing/render-app';
import { insertTestWeighing } from '../../../dev/testing/save-test-report';

function openResult() {
  return renderApp({ prepare: insertTestWeighing, url: ({ id }) => `/weighing/${id}/result` });
}

async function pressSave() {
  await userEvent.press(screen.getByRole('button', { name: 'Save report' }));
  await advanceTime(100);
}

test('full storage keeps the weighing captured, and Save works once there is room', async () => {
  const { database, services, prepared, getPathname } = await openResult();
  services.files.setAvailableBytes(0);
  await pressSave();
  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  expect(findWeighing(database, prepared.id)?.state).toBe('captured');

  services.files.setAvailableBytes();
  await pressSave();

  expect(getPathname()).toBe(`/reports/${findReportId(database, prepared.id)}`);
});

test('a change during the render is named as the reason for saving nothing', async () => {
  const { database, services, prepared } = await openResult();
  const { renderPdf } = services;
  services.renderPdf = (document) => {
    updateWeighing(database, prepared.id, (weighing) => ({ ...weighing, remarks: 'Changed' }));
    return renderPdf(document);
  };
  await pressSave();
  expect(screen.getByText(/the weighing changed meanwhile/)).toBeOnTheScreen();
});
