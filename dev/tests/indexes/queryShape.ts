export type Direction = 'ASCENDING' | 'DESCENDING';

export type Constraint =
  | { kind: 'where'; fieldPath: string; operator: string }
  | { kind: 'orderBy'; fieldPath: string; order: Direction };

/** The part of a query that decides which index serves it. */
export interface QueryShape {
  collectionGroup: string;
  queryScope: 'COLLECTION' | 'COLLECTION_GROUP';
  constraints: Constraint[];
}

export const DOCUMENT_ID = '__name__';

export function describeQuery({ collectionGroup, queryScope, constraints }: QueryShape): string {
  const clauses = constraints.map(
    (constraint) =>
      `${constraint.fieldPath} ${constraint.kind === 'where' ? constraint.operator : constraint.order}`,
  );
  return `${queryScope} ${collectionGroup}: ${clauses.join(', ')}`;
}
