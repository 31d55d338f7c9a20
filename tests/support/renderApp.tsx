import { createNavigationContainerRef } from '@react-navigation/native';
import { App } from '@sopan/app/src/App';
import type { RootStackParamList } from '@sopan/app/src/navigation/types';
import type { PushData } from '@sopan/app/src/services/deviceServices';
import type { FirebaseClient } from '@sopan/app/src/services/firebaseClient';
import type { CalendarDate } from '@sopan/domain/dates';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { getAuth } from 'firebase-admin/auth';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence, signInWithCustomToken } from 'firebase/auth';

import { LOOPBACK_HOST, PORTS } from '../../dev/emulators/addresses';
import { connectAdminApp } from '../../dev/emulators/adminApp';
import { createEmulatorClient } from '../../dev/emulators/emulatorClient';
import { createFakeServices, FakeDevice } from './fakeDevice';

const LINK_PREFIX = 'sopan://';

const runningApps = new Set<RenderedApp>();

connectAdminApp();
configure({ asyncUtilTimeout: 30_000 });

// The emulator's gRPC listen stream now and then fails with "Received message larger than max",
// and the SDK then waits a minute before it reconnects. The first failure is still printed.
jest.retryTimes(1, { logErrorsBeforeRetry: true });

// Firestore updates the app at any moment, so React cannot expect every update inside `act`.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
afterEach(() => Promise.all([...runningApps].map((app) => app.close())));

/** The real `App` on a fake phone, against the emulators. Query it through `screen`. */
export class RenderedApp {
  private readonly navigationRef = createNavigationContainerRef<RootStackParamList>();
  private readonly unmount: () => void;

  constructor(
    readonly device: FakeDevice,
    private readonly firebase: FirebaseClient,
  ) {
    const services = { ...createFakeServices(device), firebase };
    this.unmount = render(<App services={services} navigationRef={this.navigationRef} />).unmount;
    runningApps.add(this);
  }

  /** Waits until the signed-in navigator has `routeName`. */
  async navigate<RouteName extends keyof RootStackParamList>(
    routeName: RouteName,
    params?: RootStackParamList[RouteName],
  ): Promise<void> {
    const { navigationRef } = this;
    await waitFor(() =>
      expect(navigationRef.isReady() && navigationRef.getRootState()?.routeNames).toContain(
        routeName,
      ),
    );
    act(() => navigationRef.dispatch({ type: 'NAVIGATE', payload: { name: routeName, params } }));
  }

  openTab(tabName: string): Promise<void> {
    return this.navigate('Tabs', { screen: tabName } as RootStackParamList['Tabs']);
  }

  goBack(): void {
    act(() => this.navigationRef.goBack());
  }

  /** `linkPath` comes from `buildLinkPath`. */
  openLink(linkPath: string): void {
    this.emit('url', `${LINK_PREFIX}${linkPath}`);
  }

  tapPush(data: PushData): void {
    this.emit('pushTap', data);
  }

  setOnline(isOnline: boolean): void {
    this.device.isOnline = isOnline;
    this.emit('network', isOnline);
  }

  /** The next file or photo picker returns this file. */
  queueFile(fileName: string, content: string | Buffer): void {
    const base64 = Buffer.from(content).toString('base64');
    this.device.filePickResults.push({ status: 'picked', file: { fileName, base64 } });
  }

  /** Answers the date picker, once the app has opened it. */
  async selectDate(date: CalendarDate): Promise<void> {
    await waitFor(() => expect(this.device.openDatePicker).not.toBeNull());
    act(() => this.device.openDatePicker?.onSelect(date));
  }

  /** Keeps the device's storage, network state and sign-in, and loses everything in memory. */
  async restart(): Promise<RenderedApp> {
    await this.close();
    this.device.initialUrl = null;
    return renderApp(null, { device: this.device });
  }

  async close(): Promise<void> {
    runningApps.delete(this);
    this.unmount();
    await deleteApp(this.firebase.app);
  }

  private emit(eventName: string, value: unknown): void {
    act(() => void this.device.events.emit(eventName, value));
  }
}

/** `user` null starts signed out. The app closes when the test ends. */
export async function renderApp(
  user: { userId: string } | null,
  { device = new FakeDevice(), linkPath }: { device?: FakeDevice; linkPath?: string } = {},
): Promise<RenderedApp> {
  if (linkPath) device.initialUrl = `${LINK_PREFIX}${linkPath}`;
  const firebase = createEmulatorClient({
    host: LOOPBACK_HOST,
    authPort: PORTS.auth,
    firestorePort: PORTS.firestore,
    functionsPort: PORTS.functions,
    // This persistence is one store per process, keyed by `appName`, so it outlasts a restart.
    persistence: inMemoryPersistence,
    appName: device.id,
  });
  if (user) {
    await signInWithCustomToken(firebase.auth, await getAuth().createCustomToken(user.userId));
  }
  return new RenderedApp(device, firebase);
}

/** Waits for an enabled button with this accessible name. */
export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function fillField(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
