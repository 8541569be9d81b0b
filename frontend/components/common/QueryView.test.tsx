import { AppError } from '@onetwo/domain/common/errors';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { QueryView } from './QueryView';
import { Text } from './Text';

const error = new AppError('common.errors.timeout');

function renderQuery(state: Partial<Parameters<typeof QueryView<string | null>>[0]['query']>) {
  const query = { data: undefined, error: null, fetchStatus: 'idle', refetch: jest.fn() } as const;
  render(
    <QueryView query={{ ...query, ...state }} skeleton={<Text>Skeleton</Text>}>
      {(data) => <Text>{data}</Text>}
    </QueryView>,
  );
  return query;
}

it('shows the skeleton during the first fetch', async () => {
  renderQuery({ fetchStatus: 'fetching' });
  expect(await screen.findByText('Skeleton')).toBeOnTheScreen();
});

it('keeps showing cached data after a refetch fails', async () => {
  renderQuery({ data: 'Cached', error });
  expect(await screen.findByText('Cached')).toBeOnTheScreen();
});

it('asks for a connection when it is offline without data', async () => {
  renderQuery({ fetchStatus: 'paused' });
  expect(await screen.findByText('You need a connection')).toBeOnTheScreen();
});

it('treats null data as not found', async () => {
  renderQuery({ data: null });
  expect(await screen.findByText('Not found')).toBeOnTheScreen();
});

it('offers a retry after an error', async () => {
  const { refetch } = renderQuery({ error });
  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));
  expect(refetch).toHaveBeenCalledTimes(1);
});
