import { waitFor } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';
import { launchApp } from '../../support/app';
import { pressButton } from '../../support/screenActions';

it('searches for the Korean word of a topic that is labelled in English', async () => {
  await launchApp({ login: 'guest', url: '/search' });

  await pressButton('Gloves');

  expect(await screen.findByDisplayValue('글러브')).toBeOnTheScreen();
});

it('opens the feed on the board that is tapped', async () => {
  const { getPathname } = await launchApp({ login: 'guest', url: '/search' });

  await pressButton('Gear');

  await waitFor(() => expect(getPathname()).toBe('/'));
  expect(await screen.findByLabelText('Gear')).toBeSelected();
});
