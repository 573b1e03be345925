import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { Builder, type WebDriver } from 'selenium-webdriver';
import { onTestFinished } from 'vitest';
import which from 'which';
import { reservePort } from '../support/ports';
import { scratchDirectory, startProgram } from '../support/programs';

/** Starts a WebDriver server, whose browser keeps everything in a folder that goes with it. */
async function startSession(command: string, args: (port: number) => string[], capabilities: object, env = {}) {
  const [port, directory] = [await reservePort(), scratchDirectory(command)];
  const options = { port, directory, env: { ...process.env, HOME: directory, TMPDIR: directory, ...env } };
  const server = await startProgram(command, args(port), options);
  let driver: WebDriver;
  onTestFinished(async () => {
    await driver?.quit().catch(() => undefined);
    await server.stop('SIGTERM');
  });
  return (driver = await new Builder().usingServer(`http://127.0.0.1:${port}`).withCapabilities(capabilities).build());
}

/** WebKitGTK has no headless mode. Xvfb chooses a free display, and prints its number. */
async function startDisplay() {
  const xvfb = spawn('Xvfb', ['-displayfd', '1', '-screen', '0', '800x1000x24', '-nolisten', 'tcp']);
  onTestFinished(() => void xvfb.kill());
  const [number] = await once(xvfb.stdout, 'data');
  return `:${String(number).trim()}`;
}

export const ENGINES = {
  Firefox: () =>
    startSession('geckodriver', (port) => ['--port', `${port}`, '--websocket-port', '0'], {
      browserName: 'firefox',
      'moz:firefoxOptions': {
        binary: which.sync('firefox-esr', { nothrow: true }) ?? which.sync('firefox'),
        args: ['-headless', '-width', '500', '-height', '900'],
      },
    }),

  // Its automated sessions are private windows, with the limits that those have.
  WebKit: async () =>
    startSession(
      'WebKitWebDriver',
      (port) => [`--port=${port}`],
      { browserName: 'MiniBrowser' },
      { DISPLAY: await startDisplay(), WEBKIT_DISABLE_COMPOSITING_MODE: '1', LANG: 'en_GB.UTF-8' },
    ),
};
