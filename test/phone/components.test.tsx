import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Stack } from '../../app/src/ui/components/basics/Stack.tsx';
import { FieldError } from '../../app/src/ui/components/basics/Text.tsx';
import { Notice } from '../../app/src/ui/components/readouts/Notice.tsx';

const getLastAnnouncement = () =>
  AccessibilityInfo.announceForAccessibilityWithOptions.mock.lastCall[0];

test('a growing row item does not shrink, because Yoga would then ignore its basis', () => {
  render(<Stack testID="item" grow={120} />);
  expect(screen.getByTestId('item')).toHaveStyle({ flexGrow: 1, flexShrink: 0 });
});

test('a field error is announced', () => {
  render(<FieldError>Enter a time.</FieldError>);
  expect(getLastAnnouncement()).toBe('Enter a time.');
});

test('a floating message is announced', async () => {
  render(<Notice floats ink="go" title="Flight saved" />);
  await screen.findByText('Flight saved');
  expect(getLastAnnouncement()).toBe('Flight saved');
});
