import { corner, space, type Ink } from '@yawstring/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { usePalette } from '../../theme/theme.ts';
import { Inline, Stack } from '../basics/Stack.tsx';
import { Text } from '../basics/Text.tsx';

interface StripProps {
  title?: string;
  note?: string | number;
  noteInk?: Ink;
}

/** The line above each row. The panel hides its first row's. */
export function useDivider(): ViewStyle {
  const palette = usePalette();
  return { borderTopWidth: palette.stroke, borderTopColor: palette.line };
}

function Strip({ title, note, noteInk }: StripProps) {
  return (
    <Inline spread style={[styles.strip, { backgroundColor: usePalette().raised }]}>
      <Text as="label" role="heading" aria-level={2}>
        {title}
      </Text>
      {note !== undefined && (
        <Text as="label" ink={noteInk}>
          {note}
        </Text>
      )}
    </Inline>
  );
}

interface Props extends StripProps {
  children: ReactNode;
  /** In a long list each row is its own slice of a panel that goes on above or below it. */
  joinsAbove?: boolean;
  joinsBelow?: boolean;
}

export function Panel({ children, joinsAbove, joinsBelow, ...strip }: Props) {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.panel,
        {
          backgroundColor: palette.card,
          borderColor: palette.line,
          borderWidth: palette.stroke,
          ...(joinsAbove && OPEN_TOP),
          ...(joinsBelow && OPEN_BOTTOM),
        },
      ]}
    >
      {strip.title !== undefined && <Strip {...strip} />}
      <View style={!joinsAbove && { marginTop: -palette.stroke }}>{children}</View>
    </View>
  );
}

/** A padded part of a panel. */
export function Section({ children }: { children: ReactNode }) {
  return <Stack style={[styles.section, useDivider()]}>{children}</Stack>;
}

/** A part of a panel that only says something. */
export function Remark({ children }: { children: ReactNode }) {
  return (
    <Section>
      <Text as="secondary">{children}</Text>
    </Section>
  );
}

const OPEN_TOP = { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 };
const OPEN_BOTTOM = { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 };

const styles = StyleSheet.create({
  panel: { borderRadius: corner.card, overflow: 'hidden' },
  strip: { paddingHorizontal: space.md, paddingVertical: space.sm, zIndex: 1 },
  section: { padding: space.md },
});
