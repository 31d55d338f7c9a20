import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Institution } from '@sopan/domain/institution/types';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { renderWithProviders } from '../../../tests/support/renderWithProviders';
import { sendCommand } from '../services/commands';
import { ReadCache } from '../services/reads/ReadCache';
import { BrandMark } from './BrandMark';
import { InstitutionLogo } from './InstitutionLogo';

jest.mock('../services/commands');

const LOGO_PATH = 'logos/college/1.png';
const LOGO_URL = 'https://files.test/1.png';

async function renderLogo(logoPath: string | null, isOnline = true) {
  const readCache = new ReadCache(AsyncStorage);
  renderWithProviders(<InstitutionLogo />, {
    session: { institution: { logoPath } as Institution },
    services: { readCache, network: { isOnline: () => isOnline, subscribe: () => () => {} } },
  });
  // Flushes the command and the cache's pending operations.
  await act(() => new Promise((resolve) => setImmediate(resolve)));
}

function getImageSource() {
  return screen.UNSAFE_getByType(Image).props.source;
}

beforeEach(async () => {
  await AsyncStorage.clear();
  jest
    .mocked(sendCommand)
    .mockReset()
    .mockResolvedValue({ isOk: true, result: { url: LOGO_URL } } as never);
});

test("shows Sopan's mark without a request when there is no logo", async () => {
  await renderLogo(null);
  expect(screen.UNSAFE_queryByType(BrandMark)).not.toBeNull();
  expect(sendCommand).not.toHaveBeenCalled();
});

test('caches the image by logoPath, because its link expires', async () => {
  await renderLogo(LOGO_PATH);
  expect(getImageSource()).toEqual({ uri: LOGO_URL, cacheKey: LOGO_PATH });
});

test('shows the logo after an offline restart', async () => {
  await renderLogo(LOGO_PATH);
  screen.unmount();
  await renderLogo(LOGO_PATH, false);
  expect(getImageSource().uri).toBe(LOGO_URL);
});

test("falls back to Sopan's mark when the image does not load", async () => {
  await renderLogo(LOGO_PATH);
  fireEvent(screen.UNSAFE_getByType(Image), 'error');
  expect(screen.UNSAFE_queryByType(BrandMark)).not.toBeNull();
});
