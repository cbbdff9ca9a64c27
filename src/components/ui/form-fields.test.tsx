import { render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { MAX_LINE_LENGTH } from '@/domain/text';
import { useFigureFormat } from '@/store/use-figure-format';

import { fillField, pressControl } from '../../../dev/testing/interactions';
import { Button } from './button';
import { FormQuantityField, FormTextField } from './form-fields';
import { createFormResolver } from './form-resolver';

const schema = z.object({
  operator: z.string().max(MAX_LINE_LENGTH, 'common.tooLong'),
  arm: z.number().max(100).nullable(),
  tare: z.number('common.required'),
});

function renderForm() {
  const onSubmit = jest.fn();
  function Form() {
    const format = useFigureFormat('metric', 'metric');
    const { control, handleSubmit, reset } = useForm({
      resolver: createFormResolver(schema),
      defaultValues: { operator: '', arm: null, tare: 2 },
    });
    const fieldProps = { control, format };
    return (
      <>
        <FormTextField control={control} name="operator" label="Operator" />
        <FormQuantityField {...fieldProps} name="arm" label="Arm" quantity="length" />
        <FormQuantityField {...fieldProps} name="tare" label="Tare" quantity="weight" />
        <Button label="Save" onPress={handleSubmit((values) => onSubmit(values))} />
        <Button label="Reset" onPress={() => reset()} />
      </>
    );
  }
  render(<Form />);
  return onSubmit;
}

beforeEach(() => jest.useFakeTimers());

test('submits typed numbers, and null for an optional blank', async () => {
  const onSubmit = renderForm();
  await fillField('Tare', '4,5');
  await pressControl('Save');
  expect(onSubmit).toHaveBeenCalledWith({ operator: '', arm: null, tare: 4.5 });
});

test('refuses unparseable text in an optional field', async () => {
  const onSubmit = renderForm();
  await fillField('Arm', '1.2.3');
  await pressControl('Save');
  expect(onSubmit).not.toHaveBeenCalled();
  expect(screen.getByLabelText('Arm')).toHaveDisplayValue('1.2.3');
});

test('refuses a cleared required field instead of restoring its default', async () => {
  const onSubmit = renderForm();
  await fillField('Tare', '');
  await pressControl('Save');
  expect(onSubmit).not.toHaveBeenCalled();
  expect(screen.getByText('This is required.')).toBeOnTheScreen();
});

test('clears unparseable text when the form is reset', async () => {
  renderForm();
  await fillField('Arm', 'a');
  await fillField('Arm', 'ab');
  await pressControl('Reset');
  expect(screen.getByLabelText('Arm')).toHaveDisplayValue('');
});

test('keeps overlong text and names the limit', async () => {
  renderForm();
  await fillField('Operator', 'x'.repeat(121));
  await pressControl('Save');
  expect(screen.getByText('Too long: use at most 120 characters.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Operator')).toHaveDisplayValue('x'.repeat(121));
});

test('never shows an untranslated zod message', async () => {
  renderForm();
  await fillField('Arm', '101');
  await pressControl('Save');
  expect(screen.getByText('Check this value.')).toBeOnTheScreen();
});
