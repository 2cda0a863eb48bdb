import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import {
  EmptyState,
  Frame,
  IconButton,
  Inline,
  Loading,
  Notice,
  type FrameProps,
} from '../components/index.ts';
import { TranscriptBar } from '../screens/dictation/TranscriptBar.tsx';
import { CelebrationCard } from '../screens/progress/CelebrationCard.tsx';
import { AwaitingClub, HistoryProgress } from '../screens/sync/FirstSync.tsx';
import { SyncPill } from '../screens/sync/SyncPill.tsx';
import { RecordingBar } from '../screens/tracks/RecordingBar.tsx';
import { useSpace } from '../state/app.ts';
import type { Draft } from '../state/drafts.ts';
import { say, useMessage } from '../state/messages.ts';
import { useHasHistory } from '../state/records.ts';
import { useIsDesk } from '../theme/theme.ts';
import { useRoutes } from './routes.ts';

function PassingMessage() {
  const { message } = useMessage();
  if (!message) return null;
  const { text, failed, undo } = message;
  const onPress = () => {
    say(undefined);
    return undo?.();
  };
  return (
    <Notice
      floats
      ink={failed ? 'alert' : 'go'}
      title={text}
      action={(!!undo || failed) && { label: undo ? 'Undo' : 'OK', onPress }}
    />
  );
}

interface Props extends FrameProps {
  /** A form's draft, to say so when it was found half-filled. */
  draft?: Pick<Draft<object>, 'restored' | 'discard'>;
  /** It has something to show even before the club has reached this device. */
  worksWithoutClub?: boolean;
}

/** The frame of a screen within a club: it adds the way back, the sync pill, settings and messages. */
export function Screen({ tools, draft, worksWithoutClub, children, ...frame }: Props) {
  const routes = useRoutes();
  const isTab = useNavigation().getState()?.type === 'tab';
  const isFocused = useIsFocused();
  const hasClub = useStore(useSpace().cache.store, (state) => state.position !== undefined);
  const hasHistory = useHasHistory();
  const ready = hasClub || worksWithoutClub;
  return (
    <Frame
      onBack={isTab ? undefined : routes.goBack}
      {...frame}
      aboveTabs={!useIsDesk() && isTab}
      action={ready && frame.action}
      banner={
        isFocused && (
          <>
            <RecordingBar />
            <TranscriptBar />
            {hasClub && !hasHistory && <HistoryProgress />}
          </>
        )
      }
      hidden={!isFocused}
      floating={
        isFocused && (
          <>
            <CelebrationCard />
            <PassingMessage />
          </>
        )
      }
      tools={
        <Inline gap="none">
          <SyncPill />
          {tools}
          {isTab && (
            <IconButton
              icon="settings"
              label="Settings"
              onPress={() => routes.navigate('Settings')}
            />
          )}
        </Inline>
      }
    >
      {draft?.restored && (
        <Notice
          ink="info"
          title="Not saved yet"
          text="This is what you entered earlier."
          action={{ label: 'Start over', onPress: draft.discard }}
        />
      )}
      {ready ? children : <AwaitingClub />}
    </Frame>
  );
}

/** For a screen whose record is not at hand: it is still loading, or it is not there. */
export function AbsentScreen({ title, loading }: { title: string; loading?: boolean }) {
  const hasHistory = useHasHistory();
  return (
    <Screen title={title}>
      {hasHistory ? (
        !loading && (
          <EmptyState
            icon="search"
            title="Nothing here"
            text="It was deleted, or it is not yours to see."
          />
        )
      ) : (
        <Loading text="Fetching the club's records…" />
      )}
    </Screen>
  );
}
