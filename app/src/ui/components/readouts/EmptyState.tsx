import { space } from '@yawstring/tokens';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { usePalette } from '../../theme/theme.ts';
import { Button, type Action } from '../basics/Button.tsx';
import { Icon, type IconName } from '../basics/Icon.tsx';
import { Stack } from '../basics/Stack.tsx';
import { Text } from '../basics/Text.tsx';

export function EmptyState({
  icon,
  title,
  text,
  action,
}: {
  icon: IconName;
  title: string;
  text: string;
  action?: Action | false;
}) {
  return (
    <Stack gap="md" style={styles.centred}>
      <Icon name={icon} ink="softInk" size={36} />
      <Stack gap="xs" style={styles.words}>
        <Text as="strong" align="center">
          {title}
        </Text>
        <Text as="secondary" align="center">
          {text}
        </Text>
      </Stack>
      {action && <Button {...action} />}
    </Stack>
  );
}

export function Loading({ text = 'Loading…' }: { text?: string }) {
  return (
    <Stack gap="md" style={styles.centred} role="status">
      <ActivityIndicator size="large" color={usePalette().go} aria-hidden />
      <Text as="secondary" align="center">
        {text}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', paddingVertical: space.xxl, paddingHorizontal: space.lg },
  words: { alignSelf: 'stretch' },
});
