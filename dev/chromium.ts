import which from 'which';

// The headless shell starts pages about twice as fast as the full browser.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

/** How tests and the benchmark start the Chromium at `CHROMIUM_PATH`, or else the one on the PATH. */
export function chromiumOptions(...moreArguments: string[]): {
  executablePath: string;
  args: string[];
} {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH.');
  return {
    executablePath,
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--disable-quic',
      '--no-first-run',
      ...moreArguments,
    ],
  };
}
