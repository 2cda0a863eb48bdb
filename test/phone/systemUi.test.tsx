import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { DeviceEventEmitter } from 'react-native';
import { App } from '../../app/src/ui/App.tsx';
import { Frame } from '../../app/src/ui/components/layout/Frame.tsx';
import { clubInMemory } from '../support/clubInMemory.ts';
import { memoryDevice } from '../support/memoryDevice.ts';
import { openApp } from './openApp.tsx';
import { describeOn } from './platformTests.ts';

const club = clubInMemory(Date.now());

const getBarStyles = () =>
  [StatusBar, NavigationBar].map((bar) => screen.UNSAFE_getByType(bar).props.style);

test.each([
  ['Dark', 'light'],
  ['Light', 'dark'],
  ['High contrast', 'dark'],
])('the %s theme gives both system bars %s icons', async (theme, expectedStyle) => {
  await openApp(club, club.tom, 'settings');
  fireEvent.press(await screen.findByText(theme));
  expect(getBarStyles()).toEqual([expectedStyle, expectedStyle]);
});

test('the start-up error, which has the light palette, gives both system bars dark icons', async () => {
  render(<App makeServices={() => Promise.reject(new Error('No server address'))} />);
  await screen.findByText('No server address');
  expect(getBarStyles()).toEqual(['dark', 'dark']);
});

test('the splash screen is hidden only after the first screen has rendered', async () => {
  const onReady = jest.fn(() => screen.queryByText('Mail me a link') !== null);
  render(<App makeServices={async () => memoryDevice()} onReady={onReady} />);
  await waitFor(() => expect(onReady).toHaveBeenCalled());
  expect(onReady).toHaveNthReturnedWith(1, true);
});

describeOn('android', () => {
  const pressBackButton = () => act(() => DeviceEventEmitter.emit('hardwareBackPress'));

  test('the back button returns from the sign-in code to the e-mail address', async () => {
    const transport = async () => ({
      status: 202,
      serverTime: Date.now(),
      body: { expires_in_minutes: 15 },
    });
    await openApp(club, undefined, '', { transport });
    fireEvent.changeText(await screen.findByLabelText('E-mail address'), 'tom@club.example');
    fireEvent.press(screen.getByText('Mail me a link'));
    await screen.findByText('Check your mail');
    pressBackButton();
    expect(screen.getByText('Mail me a link')).toBeOnTheScreen();
  });

  test('a hidden screen ignores the back button', () => {
    const onBack = jest.fn();
    render(<Frame title="Flight" hidden onBack={onBack} />);
    pressBackButton();
    expect(onBack).not.toHaveBeenCalled();
  });
});
