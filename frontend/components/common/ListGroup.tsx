import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { spacing } from '../theme/tokens';
import { Card } from './Card';
import { Divider } from './Divider';
import { RowInsetContext } from './ListRow';
import { Column } from './Stack';
import { Text } from './Text';

interface ListGroupProps {
  title?: string;
  children: ReactNode;
}

/** A card of rows with dividers between them. */
export function ListGroup({ title, children }: ListGroupProps): ReactElement {
  return (
    <Column gap="sm">
      {title !== undefined && (
        <Text role="heading" variant="label" color="textSecondary">
          {title}
        </Text>
      )}
      <Card isPadded={false}>
        <RowInsetContext value={spacing.lg}>
          {Children.map(Children.toArray(children), (row, index) => (
            <Fragment>
              {index > 0 && <Divider style={{ marginLeft: spacing.lg }} />}
              {row}
            </Fragment>
          ))}
        </RowInsetContext>
      </Card>
    </Column>
  );
}
