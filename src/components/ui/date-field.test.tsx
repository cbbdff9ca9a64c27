import { fireEvent, render, screen } from '@testing-library/react-native';

import { ServicesContext } from '@/services/services-context';

import { createTestServices } from '../../../dev/testing/create-test-services';
import { DateField } from './date-field';

const DATE = new Date(2020, 0, 10, 9, 30);

async function renderField(props) {
  render(
    <ServicesContext value={await createTestServices()}>
      <DateField label="From" mode="date" value={null} onChange={jest.fn()} {...props} />
    </ServicesContext>,
  );
}

test('reports the picked date and unmounts the picker', async () => {
  const onChange = jest.fn();
  await renderField({ onChange });
  fireEvent.press(screen.getByRole('button', { name: 'From' }));
  fireEvent(screen.getByTestId('date-picker'), 'confirm', DATE);
  expect(onChange).toHaveBeenCalledWith(DATE.getTime());
  expect(screen.queryByTestId('date-picker')).toBeNull();
});

test('opens an empty field on a date within its range', async () => {
  await renderField({ maximumDate: DATE.getTime() });
  fireEvent.press(screen.getByRole('button', { name: 'From' }));
  expect(screen.getByTestId('date-picker')).toHaveProp('value', DATE);
});

test('clears an optional date', async () => {
  const onClear = jest.fn();
  await renderField({ value: DATE.getTime(), onClear });
  fireEvent.press(screen.getByRole('button', { name: 'Clear From' }));
  expect(onClear).toHaveBeenCalled();
});
