import { corner, space, type Ink } from '@yawstring/tokens';
import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { textWidth, usePalette } from '../../theme/theme.ts';
import { Inline, Stack } from '../basics/Stack.tsx';
import { FieldError, Text } from '../basics/Text.tsx';
import { Touchable } from '../basics/Touchable.tsx';

export function OptionCard({
  chosen,
  ink = 'go',
  style,
  ...rest
}: ComponentProps<typeof Touchable> & { chosen: boolean; ink?: Ink }) {
  const palette = usePalette();
  const surface = {
    borderWidth: palette.stroke,
    borderColor: chosen ? palette[ink] : palette.edge,
    backgroundColor: chosen ? palette[ink] : undefined,
  };
  return (
    <Touchable role="radio" aria-checked={chosen} {...rest} style={[styles.card, surface, style]} />
  );
}

export interface Option<Value> {
  value: Value;
  label: string;
  /** A second line. The label above it is then set as a code, like a registration. */
  detail?: string;
}

interface Props<Value> {
  label: string;
  /** Shows the label; otherwise only a screen reader has it. */
  labelled?: boolean;
  options: readonly Option<Value>[];
  /** A list lets several be chosen. */
  value: Value | readonly Value[] | undefined;
  onChoose: (value: Value) => void;
  error?: string;
  /** Each card's least width, where they would otherwise wrap unevenly. */
  cardWidth?: number;
}

export function Options<Value extends string | number | null>({
  label,
  labelled,
  options,
  value,
  onChoose,
  error,
  cardWidth,
}: Props<Value>) {
  const several = Array.isArray(value);
  return (
    <Stack gap="xs">
      {labelled && (
        <Text as="label" aria-hidden>
          {label}
        </Text>
      )}
      <Inline role={several ? 'group' : 'radiogroup'} aria-label={label} style={styles.group}>
        {options.map((option) => {
          const chosen = several ? value.includes(option.value) : option.value === value;
          const ink = chosen ? 'onAccent' : 'ink';
          return (
            <OptionCard
              key={String(option.value)}
              role={several ? 'checkbox' : 'radio'}
              chosen={chosen}
              style={!!cardWidth && { flexBasis: textWidth(cardWidth) }}
              onPress={() => onChoose(option.value)}
            >
              <Text as={option.detail ? 'code' : 'option'} ink={ink} align="center">
                {option.label}
              </Text>
              {!!option.detail && (
                <Text as="caption" ink={ink} align="center">
                  {option.detail}
                </Text>
              )}
            </OptionCard>
          );
        })}
      </Inline>
      <FieldError>{error}</FieldError>
    </Stack>
  );
}

/** The list with the value added, or without it if it was there. */
export const toggleItem = <Value,>(list: readonly Value[], value: Value): Value[] =>
  list.includes(value) ? list.filter((other) => other !== value) : [...list, value];

const styles = StyleSheet.create({
  group: { alignItems: 'stretch' },
  card: {
    flexGrow: 1,
    maxWidth: '100%',
    borderRadius: corner.control,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
});
