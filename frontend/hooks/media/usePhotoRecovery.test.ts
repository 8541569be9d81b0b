import { act, renderHook, waitFor } from '@testing-library/react-native';
import { closeActionSheet, useDialogStore } from '../../store/dialogStore';
import { useToastStore } from '../../store/toastStore';
import { usePhotoPicker } from './usePhotoPicker';
import { usePhotoRecovery } from './usePhotoRecovery';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: async () => ({ assets: [{ uri: 'file:///camera/pending.jpg' }] }),
}));
jest.mock('../common/useServices', () => ({ useServices: () => ({}) }));
jest.mock('../../services/media/preparePhoto', () => ({
  preparePhoto: async (_services: unknown, uri: string) => ({ fileName: uri }),
}));

it('offers the photo that was taken while Android had killed the app', async () => {
  renderHook(usePhotoRecovery);
  await waitFor(() => expect(useToastStore.getState().toast).not.toBeNull());
  const { result } = renderHook(usePhotoPicker);

  const photos = await act(() => {
    const picking = result.current.pickPhotos(1);
    closeActionSheet(useDialogStore.getState().actionSheet?.actions[0]);
    return picking;
  });

  expect(photos).toEqual([{ fileName: 'file:///camera/pending.jpg' }]);
});
