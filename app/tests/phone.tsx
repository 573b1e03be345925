import '@/core/theme/register';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Client } from '@eme/client/client';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '@/App';
import { client } from '@/core/client';
import { platform } from '@/core/platform/platform';
import { createHeadlessPlatform } from '../../headless/platform';
import { root as filesRoot } from './file-system';

const PASSWORD = 'correct horse battery';
export const PATIENTLY = { timeout: 30_000 };

function connectDirectly(phonePlatform) {
  const { fetch, openSocket } = createHeadlessPlatform();
  Object.assign(phonePlatform, { fetch, openSocket });
}

/** The whole phone app against the real server, which runs in a process of its own. */
export function usePhoneAndServer(serverScript = 'scripts/dev-server.ts') {
  const dataDir = mkdtempSync(join(tmpdir(), 'eme-phone-'));
  const friends = [];
  let server;
  let url;

  beforeAll(async () => {
    connectDirectly(platform);
    server = spawn(process.execPath, ['--import', 'tsx', serverScript], {
      cwd: join(__dirname, '../..'),
      env: { ...process.env, PORT: '0', SMTP_PORT: '0', DATA_DIR: dataDir },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    url = /http:\S+/.exec(await once(server.stdout, 'data'))[0];
  });

  afterAll(async () => {
    await Promise.all([client, ...friends].map((each) => each.stop()));
    server.kill();
    await once(server, 'exit');
    for (const folder of [dataDir, filesRoot]) rmSync(folder, { recursive: true, force: true });
  });

  const press = async (name) =>
    fireEvent.press((await screen.findAllByRole('button', { name, disabled: false }, PATIENTLY))[0]);
  const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label, {}, PATIENTLY), text);

  return {
    press,
    type,
    serverUrl: () => url,
    open: () => render(<App />),
    /** Loads the bundle again with no screen, as a new process does, and gives its client. */
    loadAfresh() {
      const reactNative = require('react-native');
      // The system's side stays as it is. React Native would otherwise load these anew too.
      const kept = ['AppRegistry', 'AppState', 'NativeModules', 'TurboModuleRegistry'];
      const system = Object.fromEntries(kept.map((name) => [name, { value: reactNative[name] }]));
      jest.doMock('react-native', () => Object.create(reactNative, system));
      jest.isolateModules(() => {
        require('@/core/theme/register');
        require('@/App');
        connectDirectly(require('@/core/platform/platform').platform);
        friends.push(require('@/core/client').client);
      });
      return friends.at(-1);
    },
    /** Starts the app and creates an account through its screens. */
    async signUp(displayName, handle) {
      render(<App />);
      await press('Create account');
      await type('Display name', displayName);
      await type('Server address', ` ${url.toUpperCase()}/ `);
      await type('Handle', handle);
      await type('Email', `${handle}@example.org`);
      await type('Password', PASSWORD);
      await press('Create account');
      await screen.findByText('No chats yet', {}, PATIENTLY);
    },
    /** Someone else's signed-in session. */
    async otherPerson(displayName, handle) {
      const other = new Client(createHeadlessPlatform());
      friends.push(other);
      await act(() => other.signUp(url, { displayName, handle, email: `${handle}@example.org`, password: PASSWORD }));
      return other.session;
    },
  };
}
