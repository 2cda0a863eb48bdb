import { chromiumOptions } from '../../dev/chromium.ts';

// GPU emulation and V8's optimising compilers cost a short-lived page more CPU than they save.
export const getLaunchOptions = (...extraArguments) =>
  chromiumOptions('--disable-gpu', '--js-flags=--no-opt --no-maglev', ...extraArguments);
