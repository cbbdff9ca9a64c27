import { fireEvent, screen } from '@testing-library/react-native';

import { fillField, pressControl, pressDialogButton } from '../../../../dev/testing/interactions';
import { openWeighing } from '../../../../dev/testing/open-weighing';
import {
  buildCapturedWeighing,
  buildCorrection,
  buildTemplate,
} from '../../../../dev/testing/weighing-builders';

const template = buildTemplate(
  {
    unitSystem: 'imperial',
    maxTakeoffWeight: 2550,
    usableFuelArm: 48,
    usableFuelVolume: 53,
    unusableFuelWeight: 18,
    unusableFuelArm: 46,
  },
  [-6.8, 58.2, 58.2],
);

const openCaptured = (route, overrides) =>
  openWeighing(buildCapturedWeighing(template, [512, 731.5, 733], overrides), { route });

describe('proposals on Result', () => {
  test('leave full tanks "As weighed", with no useful load, until one is applied', async () => {
    await openCaptured('result', { fuelState: 'full' });
    expect(screen.getByText('AS WEIGHED')).toBeOnTheScreen();
    expect(screen.queryByText('USEFUL LOAD')).not.toBeOnTheScreen();
  });

  test('give the empty weight and useful load once the fuel type is chosen', async () => {
    await openCaptured('result', { fuelState: 'full' });
    await pressControl('Avgas');
    expect(screen.getByText('EMPTY WEIGHT')).toBeOnTheScreen();
    for (const figure of ['1,658.5 lb', '40.09 in', '891.5 lb'])
      expect(screen.getByText(figure)).toBeOnTheScreen();
  });

  test('add the unusable fuel to drained tanks', async () => {
    await openCaptured('result', { fuelState: 'drained' });
    await pressControl('Add it');
    expect(screen.getByText('1,994.5 lb')).toBeOnTheScreen();
  });

  test('leave the volume of partial fuel blank', async () => {
    await openCaptured('result', { fuelState: 'partial' });
    await pressControl('Enter the figures');
    const [, volumeField] = screen.getAllByLabelText('Volume');
    expect(screen.getByRole('radio', { name: 'Volume' })).toBeChecked();
    expect(volumeField).toHaveDisplayValue('');
    expect(screen.getByLabelText('Arm')).toHaveDisplayValue('48');
  });
});

describe('the list', () => {
  test('names a fuel removal that a changed fuel state leaves over', async () => {
    await openCaptured('corrections', {
      fuelState: 'full',
      corrections: [buildCorrection({ kind: 'usableFuel' })],
    });
    await pressControl('Unusable only', 'radio');
    expect(screen.getByText('CORRECTED WEIGHT')).toBeOnTheScreen();
    expect(
      screen.getByText('“Removed: usable fuel” does not match the fuel state (Unusable only).'),
    ).toBeOnTheScreen();
  });

  test.each([
    ['full', 'Partial'],
    ['partial', 'Full'],
    ['drained', 'Partial'],
  ])('does not carry the fuel removal of state %p over to %p', async (fuelState, label) => {
    const item = buildCorrection({ label: 'Tow bar' });
    const corrections = [buildCorrection({ kind: 'usableFuel' }), item];
    const app = await openCaptured('corrections', { fuelState, corrections });
    const [fuelChip] = screen.getAllByRole('radio', { name: label });
    fireEvent.press(fuelChip);
    await pressDialogButton('Delete');
    expect(screen.queryByText('EMPTY WEIGHT')).not.toBeOnTheScreen();
    expect(app.getStored()).toMatchObject({ fuelState: label.toLowerCase(), corrections: [item] });
  });

  test('keeps the fuel state and its removal when the user cancels the change', async () => {
    const stored = { fuelState: 'full', corrections: [buildCorrection({ kind: 'usableFuel' })] };
    const app = await openCaptured('corrections', stored);
    await pressControl('Partial', 'radio');
    await pressDialogButton('Cancel');
    expect(app.getStored()).toMatchObject(stored);
  });

  test('keeps a fuel removal that was entered before the fuel state was set', async () => {
    await openCaptured('corrections', { corrections: [buildCorrection({ kind: 'usableFuel' })] });
    await pressControl('Partial', 'radio');
    expect(screen.getByText('EMPTY WEIGHT')).toBeOnTheScreen();
  });

  test('takes no more than 30 corrections', async () => {
    await openCaptured('corrections', {
      corrections: Array.from({ length: 30 }, () => buildCorrection()),
    });
    expect(screen.getByRole('button', { name: 'Add a correction' })).toBeDisabled();
    expect(screen.getByText('A weighing holds at most 30 corrections.')).toBeOnTheScreen();
  });

  test('deletes a correction after confirmation', async () => {
    const app = await openCaptured('corrections', {
      corrections: [buildCorrection({ label: 'Tow bar' })],
    });
    await pressControl(/Removed: Tow bar/);
    await pressControl('Delete');
    await pressDialogButton('Delete');
    expect(app.getStored().corrections).toEqual([]);
  });
});

describe('the form', () => {
  async function saveItem(weight) {
    await fillField('Description', 'Tow bar');
    await fillField('Weight', weight);
    await fillField('Arm', '95');
    await pressControl('Save');
  }

  test('stores an item', async () => {
    const app = await openCaptured('correction');
    await pressControl('Add', 'radio');
    await saveItem('6');
    expect(app.getStored().corrections).toMatchObject([
      { kind: 'item', action: 'add', label: 'Tow bar', arm: 95, amount: { weight: 6 } },
    ]);
  });

  test.each([
    ['1976.5', 'This would leave the aircraft with no weight.'],
    ['-6', 'Enter more than 0. Remove or Add sets the sign.'],
    ['', 'This is required.'],
  ])('refuses to remove %p and stores nothing', async (weight, message) => {
    const app = await openCaptured('correction');
    await saveItem(weight);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(app.getStored().corrections).toEqual([]);
  });

  test('has no default fuel type', async () => {
    await openCaptured('correction?kind=usableFuel', { fuelState: 'full' });
    await pressControl('Save');
    expect(screen.getByText('Choose the fuel type.')).toBeOnTheScreen();
  });

  test('stores an edited density', async () => {
    const app = await openCaptured('correction?kind=usableFuel', { fuelState: 'full' });
    await pressControl('Avgas', 'radio');
    await fillField('Density', '5.9');
    await pressControl('Save');
    expect(app.getStored().corrections[0].amount).toEqual({
      type: 'volume',
      volume: 53,
      density: 5.9,
    });
  });

  test('refuses a density typed in the other units', async () => {
    await openCaptured('correction?kind=usableFuel', { fuelState: 'full' });
    await pressControl('Avgas', 'radio');
    await fillField('Density', '0.72');
    await pressControl('Save');
    expect(
      screen.getByText(/Enter a density between 4\.2 lb\/gal and 12\.5 lb\/gal/),
    ).toBeOnTheScreen();
  });

  test('does not carry a fuel density over to oil', async () => {
    await openCaptured('correction?kind=usableFuel', { fuelState: 'full' });
    await pressControl('Avgas', 'radio');
    await pressControl('Oil', 'radio');
    expect(screen.getByLabelText('Density')).toHaveDisplayValue('7.5');
  });

  test('asks before typed text is lost', async () => {
    await openCaptured('correction');
    await fillField('Description', 'Tow bar');
    await pressControl('Back');
    expect(screen.getByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
  });
});
