import { renderHook } from '@testing-library/react-native';
import { useRepeatableCreation } from './useRepeatableCreation';

jest.mock('./useServices', () => ({ useServices: () => ({}) }));
jest.mock('../../services/common/documents', () => ({
  createDocumentId: () => crypto.randomUUID(),
}));

it.each([
  ['reuses the id for the same text after a failure', true, 'jab', 1],
  ['takes a new id for changed text after a failure', true, 'hook', 2],
  ['takes a new id for the same text after a success', false, 'jab', 2],
])('%s', async (_, isFirstFailing, secondBody, expectedIdCount) => {
  const runCreation = renderHook(useRepeatableCreation).result.current;
  const create = jest.fn().mockResolvedValue(undefined);
  if (isFirstFailing) create.mockRejectedValueOnce(new Error('timeout'));

  await runCreation({ body: 'jab' }, create).catch(() => {});
  await runCreation({ body: secondBody }, create);

  expect(new Set(create.mock.calls.flat()).size).toBe(expectedIdCount);
});
