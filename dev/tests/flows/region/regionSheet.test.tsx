import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getLastKnownPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { createMember, readDocument } from '../../support/admin';
import { launchApp } from '../../support/app';

jest.mock('expo-location', () => ({
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));

const HAEUNDAE = { latitude: 35.1636, longitude: 129.1588 };

async function detectRegion(status: 'granted' | 'denied') {
  jest.mocked(requestForegroundPermissionsAsync).mockResolvedValue({ status } as never);
  jest.mocked(getLastKnownPositionAsync).mockResolvedValue({ coords: HAEUNDAE } as never);
  await createMember('alice', { settings: { regionCode: null } });
  await launchApp({ login: 'alice' });
  fireEvent.press(await screen.findByText('My region'));
  fireEvent.press(await screen.findByText('Use current location'));
}

async function readRegionCode() {
  return (await readDocument('users/alice/private/settings'))?.regionCode;
}

describe('the region sheet', () => {
  it('saves the detected district only after the user confirms it', async () => {
    await detectRegion('granted');
    await screen.findByText('Haeundae-gu, Busan');
    expect(await readRegionCode()).toBeNull();

    fireEvent.press(screen.getByText('Use this region'));
    await waitFor(async () => expect(await readRegionCode()).toBe('26350'));
  });

  it('saves a region chosen from the list when location is denied', async () => {
    await detectRegion('denied');
    await screen.findByText(/Location access is off/);

    fireEvent.changeText(screen.getByLabelText('Search cities and districts'), 'suwon');
    fireEvent.press(await screen.findByText('Suwon-si'));
    await waitFor(async () => expect(await readRegionCode()).toBe('41110'));
  });
});
