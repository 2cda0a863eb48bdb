import type { Invite } from '@yawstring/contract';
import { setStringAsync } from 'expo-clipboard';
import { Platform, Share } from 'react-native';
import { Button, ButtonRow, Panel, Section, Text } from '../../components/index.ts';
import { useApp } from '../../state/app.ts';
import { say } from '../../state/messages.ts';
import { useClub } from '../../state/records.ts';
import { QrCode } from './QrCode.tsx';

/** One invite, in each of the ways that it can be passed on. */
export function InviteCard({
  invite,
  title,
  note,
}: {
  invite: Invite;
  title: string;
  note: string;
}) {
  const { club } = useClub();
  const link = `${useApp().services.appUrl}/join?code=${invite.code}`;
  const copy = (what: string, text: string) =>
    setStringAsync(text).then((copied) =>
      say({ text: copied ? `${what} copied` : "Couldn't copy it", failed: !copied }),
    );
  return (
    <Panel title={title} note={note}>
      <Section>
        <Text as="figure" ink="go" align="center" selectable>
          {invite.code}
        </Text>
        <QrCode text={link} label="The invite link as a QR code" />
        <Text as="secondary" align="center">
          {invite.email ? `Mailed to ${invite.email}. ` : ''}It lets one person in.
        </Text>
        <ButtonRow>
          <Button icon="copy" label="Copy code" onPress={() => copy('Code', invite.code)} />
          {Platform.OS === 'web' ? (
            <Button icon="link" label="Copy link" onPress={() => copy('Link', link)} />
          ) : (
            <Button
              icon="share-2"
              label="Share"
              onPress={() =>
                Share.share({
                  message: `Join ${club.name} on Yawstring with the code ${invite.code}: ${link}`,
                })
              }
            />
          )}
        </ButtonRow>
      </Section>
    </Panel>
  );
}
