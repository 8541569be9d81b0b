import { render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { useSubmitLock } from '../../hooks/common/useSubmitLock';
import '../../lib/i18n';
import { FormScreen } from './FormScreen';

function LockingField({ isLocked }: { isLocked: boolean }): null {
  useSubmitLock(isLocked);
  return null;
}

function createForm(isLocked: boolean): ReactElement {
  return (
    <FormScreen title="New post" submitLabel="Post" onSubmit={jest.fn()}>
      <LockingField isLocked={isLocked} />
    </FormScreen>
  );
}

it('disables the submit button while a field holds the lock', async () => {
  render(createForm(true));
  expect(await screen.findByRole('button', { name: 'Post' })).toBeDisabled();
});

it('enables the submit button when the field releases the lock', async () => {
  render(createForm(true));
  screen.rerender(createForm(false));
  expect(await screen.findByRole('button', { name: 'Post' })).toBeEnabled();
});
