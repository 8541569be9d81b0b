import { DOCUMENT_ID, type Direction, type QueryShape } from './queryShape';

interface IndexMode {
  order?: Direction;
  arrayConfig?: 'CONTAINS';
}

interface IndexField extends IndexMode {
  fieldPath: string;
}

/** The contents of `firestore.indexes.json`. */
export interface IndexDeclarations {
  indexes: { collectionGroup: string; queryScope: string; fields: IndexField[] }[];
  fieldOverrides: {
    collectionGroup: string;
    fieldPath: string;
    indexes: (IndexMode & { queryScope: string })[];
  }[];
}

const AUTOMATIC_INDEXES: IndexDeclarations['fieldOverrides'][number]['indexes'] = [
  { queryScope: 'COLLECTION', order: 'ASCENDING' },
  { queryScope: 'COLLECTION', order: 'DESCENDING' },
  { queryScope: 'COLLECTION', arrayConfig: 'CONTAINS' },
];

/** Lists the fields of every index in the query's scope: composite, overridden and automatic. */
function listIndexes({ indexes, fieldOverrides }: IndexDeclarations, query: QueryShape) {
  const { collectionGroup, queryScope } = query;
  const singleFieldIndexes = query.constraints.flatMap(({ fieldPath }) => {
    const override = fieldOverrides.find(
      (entry) => entry.collectionGroup === collectionGroup && entry.fieldPath === fieldPath,
    );
    return (override?.indexes ?? AUTOMATIC_INDEXES)
      .filter((mode) => mode.queryScope === queryScope)
      .map((mode): IndexField[] => [{ ...mode, fieldPath }]);
  });
  return indexes
    .filter((index) => index.collectionGroup === collectionGroup && index.queryScope === queryScope)
    .map(({ fields }) => fields)
    .concat(singleFieldIndexes);
}

function isEqualityOperator(operator: string): boolean {
  return ['==', 'in', 'array-contains', 'array-contains-any'].includes(operator);
}

/** An inequality filter sorts by its field, after the explicit order and in its last direction. */
function listSortFields({ constraints }: QueryShape): IndexField[] {
  const sortFields: IndexField[] = constraints.filter(({ kind }) => kind === 'orderBy');
  for (const constraint of constraints) {
    const { fieldPath } = constraint;
    const isInequality = constraint.kind === 'where' && !isEqualityOperator(constraint.operator);
    if (isInequality && !sortFields.some((field) => field.fieldPath === fieldPath)) {
      sortFields.push({ fieldPath, order: sortFields.at(-1)?.order ?? 'ASCENDING' });
    }
  }
  // Every index ends with the document id, in the direction of its last field.
  return sortFields.filter(
    ({ fieldPath, order }, index) =>
      fieldPath !== DOCUMENT_ID || order !== (sortFields[index - 1]?.order ?? 'ASCENDING'),
  );
}

/**
 * An index serves a query if it lists some of the equality filters and then exactly the sort
 * order. Firestore merges such indexes, so together they must cover every equality filter.
 */
export function isQueryIndexed(declarations: IndexDeclarations, query: QueryShape): boolean {
  const sortFields = listSortFields(query);
  const equalityFilters = query.constraints
    .filter((constraint) => constraint.kind === 'where')
    .filter(({ fieldPath, operator }) => isEqualityOperator(operator) && fieldPath !== DOCUMENT_ID);
  if (sortFields.length === 0 && equalityFilters.length === 0) return true;

  const findFilter = ({ fieldPath, arrayConfig }: IndexField) =>
    equalityFilters.find(
      (filter) =>
        filter.fieldPath === fieldPath && filter.operator.startsWith('array') === !!arrayConfig,
    );
  const filtersByIndex = listIndexes(declarations, query).flatMap((fields) => {
    const sortOffset = fields.length - sortFields.length;
    const hasSortOrder = sortFields.every(({ fieldPath, order }, index) => {
      const field = fields[sortOffset + index];
      return field?.fieldPath === fieldPath && field.order === order;
    });
    const filters = fields.slice(0, sortOffset).map(findFilter);
    return hasSortOrder && !filters.includes(undefined) ? [filters] : [];
  });
  const coveredFilters = filtersByIndex.flat();
  return (
    filtersByIndex.length > 0 && equalityFilters.every((filter) => coveredFilters.includes(filter))
  );
}
