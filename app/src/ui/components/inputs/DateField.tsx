import { isWholeDate, weekdayDate } from '@yawstring/format';
import { corner, space, target, typefaces } from '@yawstring/tokens';
import { lazy, Suspense } from 'react';
import { Platform } from 'react-native';
import { usePalette } from '../../theme/theme.ts';
import { Inline, Stack } from '../basics/Stack.tsx';
import { FieldError, Text } from '../basics/Text.tsx';
import { Section } from '../layout/Panel.tsx';

export interface DatePickerProps {
  label: string;
  /** `YYYY-MM-DD`, or empty. */
  value: string;
  today: string;
  onChange: (date: string) => void;
}

const PhoneDatePicker = lazy(() => import('./PhoneDatePicker.tsx'));

function BrowserDatePicker({ label, value, onChange }: DatePickerProps) {
  const palette = usePalette();
  return (
    <input
      type="date"
      aria-label={label}
      value={value}
      max="2999-12-31"
      onChange={(event) => onChange(event.target.value)}
      style={{
        boxSizing: 'border-box',
        minHeight: target.least,
        maxWidth: '100%',
        padding: `0 ${space.md}px`,
        font: `1rem ${typefaces.mono}`,
        color: palette.ink,
        background: palette.card,
        border: `${palette.stroke}px solid ${palette.edge}`,
        borderRadius: corner.control,
      }}
    />
  );
}

/** A date, chosen with the platform's own calendar. */
export function DateField({ error, ...picker }: DatePickerProps & { error?: string }) {
  const { label, value, today } = picker;
  return (
    <Section>
      <Inline>
        <Stack gap="none" grow={80}>
          <Text as="label" aria-hidden>
            {label}
          </Text>
          <Text as="strong">
            {value === today ? 'Today' : isWholeDate(value) ? weekdayDate(value, today) : 'Not set'}
          </Text>
        </Stack>
        {Platform.OS === 'web' ? (
          <BrowserDatePicker {...picker} />
        ) : (
          <Suspense>
            <PhoneDatePicker {...picker} />
          </Suspense>
        )}
      </Inline>
      <FieldError>{error}</FieldError>
    </Section>
  );
}
