import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { palettes } from '@yawstring/tokens';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useAnnouncement } from '../../app/src/ui/components/basics/useAnnouncement.ts';
import { DateField } from '../../app/src/ui/components/inputs/DateField.tsx';
import { Input } from '../../app/src/ui/components/inputs/TextField.tsx';
import { describeOn } from './platformTests.ts';

// Already the next day in every time zone east of UTC.
const LATE_ON_17_MAY = Date.parse('2026-05-17T23:30Z');

function renderInput(props) {
  render(<Input label="Field" {...props} />);
  return screen.getByLabelText('Field').props;
}

function renderDateField() {
  const onChange = jest.fn();
  render(<DateField label="Date" value="2026-05-16" today="2026-05-16" onChange={onChange} />);
  return onChange;
}

test('a time input limits its font scale as the figures beside it do', () => {
  expect(renderInput({ as: 'figure' }).maxFontSizeMultiplier).toBe(1.5);
});

test('an invalid input gives its error as the accessibility hint', () => {
  expect(renderInput({ error: 'Enter a time.' }).accessibilityHint).toBe('Enter a time.');
});

test('the screen reader announces a text once, and again when it changes', () => {
  const { rerender } = renderHook(useAnnouncement, { initialProps: undefined });
  for (const text of ['In the air', 'In the air', 'Landed']) rerender(text);
  const { calls } = AccessibilityInfo.announceForAccessibilityWithOptions.mock;
  expect(calls.map(([text]) => text)).toEqual(['In the air', 'Landed']);
});

describeOn('ios', () => {
  test('a single-line input has no line height', () => {
    expect(StyleSheet.flatten(renderInput().style).lineHeight).toBeUndefined();
  });

  test('a multiline input leaves scrolling to the page', () => {
    expect(renderInput({ multiline: true }).scrollEnabled).toBe(false);
  });

  test('the date picker reports the UTC date', async () => {
    const onChange = renderDateField();
    const event = { nativeEvent: { timestamp: LATE_ON_17_MAY } };
    fireEvent(await screen.findByLabelText('Date'), 'change', event);
    expect(onChange).toHaveBeenCalledWith('2026-05-17');
  });
});

describeOn('android', () => {
  test('the selection highlight is translucent, and the cursor opaque', () => {
    const { go } = palettes.light;
    expect(renderInput()).toMatchObject({ selectionColor: `${go}40`, cursorColor: go });
  });

  test('the date dialog reports the UTC date', async () => {
    const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
    const onChange = renderDateField();
    fireEvent.press(await screen.findByLabelText('Choose Date'));
    openDialog.mock.lastCall[0].onValueChange({}, new Date(LATE_ON_17_MAY));
    expect(onChange).toHaveBeenCalledWith('2026-05-17');
  });
});
