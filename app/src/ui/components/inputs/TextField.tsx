import { corner, space, target } from '@yawstring/tokens';
import { useState, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { textWidth, usePalette } from '../../theme/theme.ts';
import { Icon } from '../basics/Icon.tsx';
import { Inline, Stack } from '../basics/Stack.tsx';
import { FieldError, Text, typeStyles } from '../basics/Text.tsx';

interface InputProps extends TextInputProps {
  label: string;
  error?: string;
  as?: 'body' | 'code' | 'figure';
  ref?: Ref<TextInput>;
}

/** The box alone, for a field whose label stands elsewhere. */
export function Input({ label, error, as = 'body', style, ...rest }: InputProps) {
  const palette = usePalette();
  // A phone's box grows with its text; a browser's must be told.
  const [height, setHeight] = useState<number>();
  const growing = rest.multiline && Platform.OS === 'web';
  return (
    <TextInput
      aria-label={label}
      aria-invalid={!!error}
      placeholderTextColor={palette.softInk}
      selectionColor={palette.go}
      onContentSizeChange={
        growing
          ? ({ nativeEvent }) => setHeight(Math.max(height ?? 0, nativeEvent.contentSize.height))
          : undefined
      }
      {...rest}
      style={[
        typeStyles[as],
        styles.input,
        {
          color: palette.ink,
          backgroundColor: palette.card,
          borderWidth: palette.stroke,
          borderColor: error ? palette.alert : palette.edge,
        },
        rest.multiline && {
          minHeight: textWidth(96),
          height: height && height + 2 * Math.floor(palette.stroke),
          paddingVertical: space.md,
          textAlignVertical: 'top',
        },
        style,
      ]}
    />
  );
}

interface Props extends InputProps {
  hint?: string;
  /** Its least width in a `FieldRow`. */
  grow?: number;
}

export function TextField({ hint, grow, ...input }: Props) {
  return (
    <Stack gap="xs" grow={grow}>
      <Text as="label" aria-hidden>
        {input.label}
      </Text>
      <Input {...input} />
      {input.error ? (
        <FieldError>{input.error}</FieldError>
      ) : (
        !!hint && <Text as="secondary">{hint}</Text>
      )}
    </Stack>
  );
}

export function FieldRow({ children }: { children: ReactNode }) {
  return (
    <Inline gap="md" style={styles.fieldRow}>
      {children}
    </Inline>
  );
}

export function SearchField({
  label,
  value,
  onChangeText,
}: Pick<InputProps, 'label' | 'value' | 'onChangeText'>) {
  return (
    <View style={styles.search}>
      <Input
        label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        role="searchbox"
        autoCorrect={false}
        enterKeyHint="search"
        clearButtonMode="while-editing"
        style={styles.searchInput}
      />
      <View style={styles.lens}>
        <Icon name="search" ink="softInk" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: target.least,
    borderRadius: corner.control,
    paddingLeft: space.md,
    paddingRight: space.md,
    paddingVertical: space.xs,
  },
  fieldRow: { alignItems: 'flex-start' },
  search: { justifyContent: 'center' },
  searchInput: { paddingLeft: 44 },
  lens: { position: 'absolute', left: space.md, pointerEvents: 'none' },
});
