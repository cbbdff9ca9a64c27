import { screen } from '@testing-library/react-native';

import { fillField, pressControl } from '../../../dev/testing/interactions';
import { advanceTime, renderApp } from '../../../dev/testing/render-app';

const POINTS = ['Nose wheel', 'Left main wheel', 'Right main wheel'];

async function readFromScales() {
  for (const [index, point] of POINTS.entries()) {
    await pressControl(`Assign ${point}`);
    await pressControl(new RegExp(`Platform ${'ABC'[index]}`), 'radio');
  }
  await pressControl('Start weighing');
  await advanceTime(2500);
}

async function typeWeights() {
  await pressControl(/Manual entry/, 'switch');
  await pressControl('Start weighing');
  for (const [index, point] of POINTS.entries())
    await fillField(`${point} weight`, ['512', '573', '573'][index]);
}

test.each([
  ['from scales', readFromScales],
  ['by typing', typeWeights],
])('takes a Cessna 172S weighed %s from Home to a shared report', async (_name, enterWeights) => {
  const app = await renderApp({ settings: { unitSystem: 'imperial' } });
  await pressControl('New weighing');
  await pressControl('Template');
  await fillField('Search brand or model', '172S');
  await pressControl(/172S/);
  await fillField('Registration', 'n123ab');
  await pressControl('Continue');
  await enterWeights();
  await pressControl('Capture');
  await pressControl('Save report');

  await app.restart('/history');
  await pressControl(/N123AB/);
  await pressControl('Share/email');

  for (const figure of ['1,658 lb', '38.13 in', '20.8'])
    expect(screen.getByText(figure)).toBeOnTheScreen();
  expect(app.services.sharedFiles).toMatchObject([
    { name: expect.stringMatching(/^N123AB_\d{4}-001\.pdf$/) },
  ]);
});
