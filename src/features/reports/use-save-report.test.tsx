import { screen } from '@testing-library/react-native';

import { findReportId } from '@/db/repositories/reports';
import { findWeighing, updateWeighing } from '@/db/repositories/weighings';

import { pressControl } from '../../../dev/testing/interactions';
import { renderApp } from '../../../dev/testing/render-app';
import { storeCapturedWeighing } from '../../../dev/testing/store-records';

function openResult() {
  return renderApp({ prepare: storeCapturedWeighing, url: ({ id }) => `/weighing/${id}/result` });
}

test('full storage keeps the weighing captured, and Save works once there is room', async () => {
  const { database, services, prepared, getPathname } = await openResult();
  services.files.setAvailableBytes(0);
  await pressControl('Save report');
  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  expect(findWeighing(database, prepared.id)?.state).toBe('captured');

  services.files.setAvailableBytes();
  await pressControl('Save report');

  expect(getPathname()).toBe(`/reports/${findReportId(database, prepared.id)}`);
});

test('a change during the render is named as the reason for saving nothing', async () => {
  const { database, services, prepared } = await openResult();
  const { renderPdf } = services;
  services.renderPdf = (document) => {
    updateWeighing(database, prepared.id, (weighing) => ({ ...weighing, remarks: 'Changed' }));
    return renderPdf(document);
  };
  await pressControl('Save report');
  expect(screen.getByText(/the weighing changed meanwhile/)).toBeOnTheScreen();
});
