import { space, target, type Ink } from '@yawstring/tokens';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { textWidth, usePalette } from '../../theme/theme.ts';
import { Icon, type IconName } from '../basics/Icon.tsx';
import { Inline, Stack } from '../basics/Stack.tsx';
import { Text } from '../basics/Text.tsx';
import { Touchable } from '../basics/Touchable.tsx';
import { useDivider } from './Panel.tsx';

interface Props extends Pick<
  ComponentProps<typeof Touchable>,
  'role' | 'aria-checked' | 'aria-expanded' | 'aria-label' | 'disabled'
> {
  /** A field's name, above the title. */
  label?: string;
  title: ReactNode;
  detail?: ReactNode;
  detailInk?: Ink;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Ends a row that can be pressed; a chevron unless the row has actions. */
  mark?: IconName | null;
  /** Buttons of their own, beside the part that can be pressed. */
  actions?: ReactNode;
  highlighted?: boolean;
  onPress?: () => unknown;
  /** More lines under the detail. */
  children?: ReactNode;
}

export function ListRow({
  label,
  title,
  detail,
  detailInk,
  icon,
  leading = icon && <Icon name={icon} ink="softInk" />,
  trailing,
  actions,
  mark = actions ? null : 'chevron-right',
  highlighted,
  onPress,
  children,
  ...access
}: Props) {
  const palette = usePalette();
  const surface = [useDivider(), highlighted && { backgroundColor: palette.raised }];
  const content = (
    <>
      {leading}
      <Inline grow={0} style={styles.words}>
        <Stack gap="none" grow={110}>
          {label !== undefined && <Text as="label">{label}</Text>}
          <Text as="strong">{title}</Text>
          {!!detail && (
            <Text as="secondary" ink={detailInk}>
              {detail}
            </Text>
          )}
          {children}
        </Stack>
        {trailing}
      </Inline>
      {onPress && mark && <Icon name={mark} />}
    </>
  );
  const style = [
    styles.row,
    actions ? [styles.besideActions, { flexBasis: textWidth(150) }] : surface,
  ];
  const row = onPress ? (
    <Touchable {...access} onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
  if (!actions) return row;
  return (
    <Inline gap="none" style={[styles.withActions, surface]}>
      {row}
      <Inline style={styles.actions}>{actions}</Inline>
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: target.least,
    paddingHorizontal: space.md,
    paddingVertical: space.md - 2,
  },
  words: { rowGap: space.xs },
  besideActions: { flexGrow: 1, maxWidth: '100%' },
  withActions: { justifyContent: 'flex-end' },
  actions: { paddingRight: space.md, paddingVertical: space.sm, justifyContent: 'flex-end' },
});
