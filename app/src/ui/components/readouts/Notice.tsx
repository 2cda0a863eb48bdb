import { corner, space, type Ink } from '@yawstring/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../theme/theme.ts';
import { Button, type Action } from '../basics/Button.tsx';
import { Icon, type IconName } from '../basics/Icon.tsx';
import { Inline, Stack } from '../basics/Stack.tsx';
import { Text } from '../basics/Text.tsx';
import { useAnnouncement } from '../basics/useAnnouncement.ts';

const ICONS: Partial<Record<Ink, IconName>> = {
  alert: 'alert-octagon',
  caution: 'alert-triangle',
  go: 'check-circle',
};

interface Props {
  ink: Ink;
  title: string;
  text?: string;
  leading?: ReactNode;
  action?: Action | false;
  /** It lies over the content, and must not be mistaken for part of it. */
  floats?: boolean;
}

export function Notice({ ink, title, text, leading, action, floats }: Props) {
  const palette = usePalette();
  useAnnouncement(floats ? title : undefined);
  return (
    <Inline
      role="status"
      style={[
        styles.notice,
        { backgroundColor: palette.card, borderColor: palette[ink], borderWidth: palette.stroke },
        floats && styles.floating,
      ]}
    >
      <Inline noWrap gap="md" grow={180}>
        {leading ?? <Icon name={ICONS[ink] ?? 'info'} ink={ink} />}
        <Stack gap="none" grow={0}>
          <Text as="strong" ink={ink}>
            {title}
          </Text>
          {!!text && <Text as="secondary">{text}</Text>}
        </Stack>
      </Inline>
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  notice: {
    borderRadius: corner.card,
    paddingHorizontal: space.md,
    paddingVertical: space.md - 2,
  },
  action: { marginLeft: 'auto', maxWidth: '100%' },
  floating: { borderWidth: 2, boxShadow: '0 4px 16px #00000040' },
});
