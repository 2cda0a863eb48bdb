import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { stopwatch } from '@yawstring/format';
import { useEffect, useEffectEvent, useState, type RefObject } from 'react';
import { AppState } from 'react-native';
import type { Reading } from '../../../application/dictation/microphone.ts';
import { LONGEST_TAKE_MS, Take, type Ending } from '../../../application/dictation/take.ts';
import { Button, Inline, Meter, Stack, Text } from '../../components/index.ts';
import { useApp } from '../../state/app.ts';

const WARNING_MS = 20_000;

const minutesAndSeconds = (millis: number) => stopwatch(millis).replace(/^0:0/, '');

interface Props {
  takeRef: RefObject<Take | undefined>;
  onEnd(ending: Ending): Promise<boolean>;
}

/** Records for as long as it is shown. Leaving the screen or the app keeps what was said. */
export function LiveTake({ takeRef, onEnd }: Props) {
  const { useRecorder } = useApp().services.microphone;
  const recorder = useRecorder();
  const navigation = useNavigation();
  const [reading, setReading] = useState<Reading>();
  const ended = useEffectEvent(onEnd);

  useEffect(() => {
    const take = new Take(recorder, { onReading: setReading, onEnd: (ending) => ended(ending) });
    takeRef.current = take;
    void take.begin();
    const stopWatching = navigation.addListener('blur', () => void take.end());
    // Android's permission dialog sends the app to the background too.
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'background' && take.hasBegun) void take.end();
    });
    return () => {
      stopWatching();
      appState.remove();
      void take.end();
      takeRef.current = undefined;
    };
  }, [recorder, navigation, takeRef]);

  // A phone's recorder goes with the screen, so it must finish its file first.
  usePreventRemove(true, async ({ data }) => {
    if (await takeRef.current?.end()) navigation.dispatch(data.action);
  });

  const millis = reading?.millis ?? 0;
  const status =
    millis < LONGEST_TAKE_MS - WARNING_MS
      ? 'Listening'
      : `Stops at ${minutesAndSeconds(LONGEST_TAKE_MS)}`;
  return (
    <Stack gap="md">
      {/* Cancel stands far from the button that stops, for a gloved thumb. */}
      <Inline spread>
        <Button
          label="Cancel"
          spoken="Cancel dictation"
          onPress={() => takeRef.current?.end('cancelled')}
        />
        <Stack gap="none">
          <Text as="label" align="right" ink={reading && 'alert'} role="status">
            {reading ? status : 'Starting…'}
          </Text>
          <Text as="figure" align="right" role="timer">
            {minutesAndSeconds(millis)}
          </Text>
        </Stack>
      </Inline>
      <Meter label="Microphone level" share={reading?.level ?? 0} />
    </Stack>
  );
}
