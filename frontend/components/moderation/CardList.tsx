import type { ComponentProps, ReactElement } from 'react';
import { List } from '../common/List';
import { spacing } from '../theme/tokens';

const CONTENT_STYLE = { paddingTop: spacing.lg };

/** A list of cards that starts clear of the header above it. */
export function CardList<Item>(props: ComponentProps<typeof List<Item>>): ReactElement {
  return <List hasGutter gap="md" contentContainerStyle={CONTENT_STYLE} {...props} />;
}
