const which = require('which');

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(`None of ${CHROMIUM_COMMANDS.join(', ')} is on PATH; set CHROMIUM_PATH`);
  }
  return executablePath;
}

function getLaunchOptions() {
  return {
    executablePath: findChromium(),
    // Only loopback resolves: Firestore requests a connectivity image after a transport error.
    args: [
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      '--disable-quic',
    ],
  };
}

module.exports = { getLaunchOptions };
