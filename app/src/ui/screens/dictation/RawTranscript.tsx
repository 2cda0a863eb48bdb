import { useState } from 'react';
import { Icon, Inline, Stack, Text, Touchable } from '../../components/index.ts';

/** A dictated comment before tidying and editing. Only its author and the head are sent it. */
export function RawTranscript({ text }: { text: string | null }) {
  const [open, setOpen] = useState(false);
  if (!text) return null;
  return (
    <Stack gap="none">
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)}>
        <Inline noWrap gap="xs">
          <Text as="label">Raw transcript</Text>
          <Icon name={open ? 'chevron-up' : 'chevron-down'} ink="softInk" size={18} />
        </Inline>
      </Touchable>
      {open && (
        <Text as="secondary" selectable>
          {text}
        </Text>
      )}
    </Stack>
  );
}
