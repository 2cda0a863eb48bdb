import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** How tests and the benchmark start the Chromium at `CHROMIUM_PATH`, or else the one on the PATH. */
export function chromiumOptions(...moreArguments: string[]): {
  executablePath: string;
  args: string[];
} {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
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
