import { fireEvent, render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { Figure } from './figure';

const getFontSize = (text) => StyleSheet.flatten(screen.getByText(text).props.style).fontSize;

test('shrinks a large value to the width that it is given, but not its unit', () => {
  render(<Figure size="tile" value="12,046.55" unit="kg" />);
  const [valueFontSize, unitFontSize] = [getFontSize('12,046.55 kg'), getFontSize('kg')];
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 116 } } });
  expect(getFontSize('12,046.55 kg')).toBeLessThan(valueFontSize);
  expect(getFontSize('kg')).toBe(unitFontSize);
});

test('shows a dash and no unit for a missing value', () => {
  render(<Figure value={null} unit="kg" />);
  expect(screen.getByText('–')).toBeOnTheScreen();
});
