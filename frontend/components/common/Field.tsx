import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FieldError } from './FieldError';
import { Column, Row } from './Stack';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** An error reason, such as a schema's message. It replaces the hint. */
  error?: string;
  hint?: string;
}

interface FieldLayoutProps extends FieldProps {
  counter?: { count: number; limit: number };
  children: ReactNode;
}

export function Field({ label, error, hint, counter, children }: FieldLayoutProps): ReactElement {
  return (
    <Column style={styles.field}>
      <Row gap="sm">
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        {counter && (
          <Text
            variant="caption"
            color={counter.count > counter.limit ? 'danger' : 'textSecondary'}
          >
            {`${counter.count}/${counter.limit}`}
          </Text>
        )}
      </Row>
      {children}
      <FieldError reason={error} />
      {hint && !error ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 }, label: { flex: 1 } });
