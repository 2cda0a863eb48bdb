import { corner, space, target, typeScale, type TypeStyle } from '@yawstring/tokens';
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

// Android paints `selectionColor` at full opacity, which would hide the selected text.
const getSelectionColors = (color: string) =>
  Platform.OS === 'android'
    ? { selectionColor: `${color}40`, cursorColor: color, selectionHandleColor: color }
    : { selectionColor: color };

/** The input alone, for a field whose label is rendered elsewhere. */
export function Input({ label, error, as = 'body', style, ...rest }: InputProps) {
  const palette = usePalette();
  // A native multiline input grows with its text; a browser's needs an explicit height.
  const [height, setHeight] = useState<number>();
  const needsExplicitHeight = rest.multiline && Platform.OS === 'web';
  return (
    <TextInput
      aria-label={label}
      aria-invalid={!!error}
      // Phones ignore `aria-invalid`.
      accessibilityHint={error}
      placeholderTextColor={palette.softInk}
      {...getSelectionColors(palette.go)}
      maxFontSizeMultiplier={(typeScale[as] as TypeStyle).mostScale}
      // iOS scrolls the page to the caret only if the input does not scroll itself.
      scrollEnabled={rest.multiline ? false : undefined}
      onContentSizeChange={
        needsExplicitHeight
          ? ({ nativeEvent }) => setHeight(Math.max(height ?? 0, nativeEvent.contentSize.height))
          : undefined
      }
      {...rest}
      style={[
        typeStyles[as],
        styles.input,
        // With a line height, iOS draws single-line text below the centre and clips descenders.
        Platform.OS === 'ios' && !rest.multiline && { lineHeight: undefined },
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
