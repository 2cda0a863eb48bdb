import { readTime, shiftTime, withTimeColon } from '@yawstring/format';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, IconButton } from '../basics/Button.tsx';
import { Inline, Stack } from '../basics/Stack.tsx';
import { FieldError, Text } from '../basics/Text.tsx';
import { Section } from '../layout/Panel.tsx';
import { Input } from './TextField.tsx';

interface Props {
  label: string;
  value: string;
  onChange: (typed: string) => void;
  /** Omit it to hide the Now button. */
  onNow?: () => void;
  error?: string;
  /** A way out of the error. */
  children?: ReactNode;
}

export function TimeField({ label, value, onChange, onNow, error, children }: Props) {
  const time = readTime(value);
  return (
    <Section>
      <Inline style={styles.row}>
        <Stack gap="xs" grow={108}>
          <Text as="label" aria-hidden>
            {label}
          </Text>
          <Input
            label={label}
            as="figure"
            value={value}
            error={error}
            placeholder="--:--"
            inputMode="numeric"
            selectTextOnFocus
            onChangeText={(typed) => onChange(withTimeColon(typed))}
          />
        </Stack>
        {(time !== null || onNow) && (
          <Inline>
            {time !== null && (
              <>
                <IconButton
                  outlined
                  icon="minus"
                  label={`${label} a minute earlier`}
                  onPress={() => onChange(shiftTime(time, -1))}
                />
                <IconButton
                  outlined
                  icon="plus"
                  label={`${label} a minute later`}
                  onPress={() => onChange(shiftTime(time, 1))}
                />
              </>
            )}
            {onNow && <Button label="Now" spoken={`${label} now`} onPress={onNow} />}
          </Inline>
        )}
      </Inline>
      <FieldError>{error}</FieldError>
      {children}
    </Section>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-end' } });
