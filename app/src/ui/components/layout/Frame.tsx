import { space, widths } from '@yawstring/tokens';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import {
  BackHandler,
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../../theme/theme.ts';
import { Button, IconButton, type Action } from '../basics/Button.tsx';
import { Icon } from '../basics/Icon.tsx';
import { Inline, Stack } from '../basics/Stack.tsx';
import { FieldError, Text } from '../basics/Text.tsx';
import { useAnnouncement } from '../basics/useAnnouncement.ts';
import { useDivider } from './Panel.tsx';

export interface FrameProps {
  title: string;
  context?: string;
  onBack?: () => void;
  /** At the header's right. */
  tools?: ReactNode;
  /** Pinned at the bottom, above the keyboard. */
  action?: Action | false;
  /** Why the action did not go through. */
  failure?: string;
  /** Shown above the action, which they do not block. `failure` replaces them. */
  warnings?: (string | false | undefined)[];
  /** Room for two columns on a desk. */
  wide?: boolean;
  /** The content scrolls by itself, as a long list does. */
  fixed?: boolean;
  children: ReactNode;
}

interface Props extends FrameProps {
  /** Under the header, outside what scrolls. */
  banner?: ReactNode;
  /** Floats over the bottom of the content. */
  floating?: ReactNode;
  aboveTabs?: boolean;
  hidden?: boolean;
}

/** Routes Android's back button to `onBack`, which may be a step that the navigator has no route for. */
function useHardwareBack(onBack: (() => void) | undefined): void {
  const isEnabled = Platform.OS === 'android' && onBack !== undefined;
  const goBack = useEffectEvent(() => onBack?.());
  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}

function Warning({ children }: { children: string }) {
  useAnnouncement(children);
  return (
    <Inline noWrap role="status">
      <Icon name="alert-triangle" ink="caution" />
      <Text as="option" ink="caution" numberOfLines={3}>
        {children}
      </Text>
    </Inline>
  );
}

/** Every screen's frame: safe areas, keyboard, header, scrolling and the main action, handled once. */
export function Frame({
  title,
  context,
  onBack,
  tools,
  action,
  failure,
  warnings = [],
  wide,
  fixed,
  banner,
  floating,
  aboveTabs,
  hidden,
  children,
}: Props) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const divider = useDivider();
  const column = [styles.column, wide && styles.wide];

  useHardwareBack(hidden ? undefined : onBack);
  useEffect(() => {
    if (Platform.OS === 'web' && !hidden) document.title = `${title} · Yawstring`;
  }, [title, hidden]);

  return (
    <View
      style={{
        flex: 1,
        backgroundColor: palette.canvas,
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: aboveTabs ? 0 : insets.bottom,
      }}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill} role="main">
        <Inline noWrap gap="none" style={[column, styles.header, onBack && styles.headerWithBack]}>
          {onBack && <IconButton icon="chevron-left" label="Back" onPress={onBack} />}
          <Inline grow={0} gap="none" style={styles.headline}>
            <Stack gap="none" grow={104} style={styles.titles}>
              <Text as="title" role="heading" aria-level={1} numberOfLines={2}>
                {title}
              </Text>
              {!!context && (
                <Text as="label" numberOfLines={2}>
                  {context}
                </Text>
              )}
            </Stack>
            {tools}
          </Inline>
        </Inline>
        {banner}
        <View style={[styles.fill, divider]}>
          {fixed ? children : <Scroller wide={wide}>{children}</Scroller>}
          <View style={[styles.column, styles.floating]}>{floating}</View>
        </View>
        {(!!action || !!failure) && (
          <View style={divider}>
            <Stack style={[styles.column, styles.footer]}>
              <FieldError>{failure}</FieldError>
              {!failure && warnings.map((text) => !!text && <Warning key={text}>{text}</Warning>)}
              {action && <Button look="main" {...action} />}
            </Stack>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

export const pageScrolling = (wide?: boolean) =>
  ({
    keyboardShouldPersistTaps: 'handled',
    // On iOS neither the number pad nor a multiline field has a key that dismisses the keyboard.
    keyboardDismissMode: Platform.OS === 'ios' ? 'on-drag' : 'none',
    // Lets a keyboard scroll a page that holds no control.
    tabIndex: Platform.OS === 'web' ? 0 : undefined,
    contentContainerStyle: [styles.column, styles.page, wide && styles.wide],
  }) satisfies ScrollViewProps;

export function Scroller({ wide, children }: { wide?: boolean; children: ReactNode }) {
  return (
    <ScrollView {...pageScrolling(wide)}>
      <Stack gap="md">{children}</Stack>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: widths.readable,
    alignSelf: 'center',
    paddingLeft: space.lg,
    paddingRight: space.lg,
  },
  wide: { maxWidth: widths.twoColumns },
  header: { minHeight: 76, paddingVertical: space.sm, paddingRight: space.xs },
  headerWithBack: { paddingLeft: 0 },
  titles: { paddingRight: space.sm },
  headline: { justifyContent: 'flex-end' },
  // The room at the end lets the last row scroll clear of a floating message.
  page: { paddingTop: space.md, paddingBottom: 88 },
  floating: { position: 'absolute', bottom: space.sm, gap: space.sm, pointerEvents: 'box-none' },
  footer: { paddingVertical: space.md },
});
