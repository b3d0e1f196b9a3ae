import which from 'which';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const DISABLED_FEATURES = [
  // Chromium would start an extra renderer for the address bar of each test's window.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // This list replaces Playwright's own, which includes these.
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
];

/** Playwright launch options for the installed Chromium. */
export function getChromiumLaunchOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    COMMAND_NAMES.map(name => which.sync(name, {nothrow: true})).find(Boolean);
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return {
    executablePath,
    args: [
      '--disable-gpu',
      '--disable-quic',
      `--disable-features=${DISABLED_FEATURES.join()}`,
    ],
  };
}
