import { render, screen } from '@testing-library/react-native';

import { useSettings } from '@/store/settings';

import { Text } from './text';

test.each([
  ['tr', 'LİMİT'],
  ['en', 'LIMIT'],
])('capitalises a label by the rules of %s', (language, expectedText) => {
  useSettings.setState({ language });
  render(<Text variant="label">limit</Text>);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
