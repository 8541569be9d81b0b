import ts from 'typescript';
import { evaluateQuery, type Choose } from './evaluateQuery';
import type { QueryShape } from './queryShape';
import { getLocation, loadSourceProgram } from './sourceProgram';

const QUERY_BUILDERS = /^(query|where|orderBy)$/;

/** Calls `evaluate` once for each combination of the choices that it makes. */
function enumerateChoices<Result>(evaluate: (choose: Choose) => Result): Result[] {
  const results: Result[] = [];
  const pendingChoices = [new Map<ts.Node, number>()];
  for (const choices of pendingChoices) {
    const choose: Choose = (node, options) => {
      if (!choices.has(node)) {
        for (let index = 1; index < options.length; index += 1) {
          pendingChoices.push(new Map(choices).set(node, index));
        }
        choices.set(node, 0);
      }
      return options[choices.get(node)!]!;
    };
    results.push(evaluate(choose));
  }
  return results;
}

/** Matches `query(…)`, and the last `.where(…)` or `.orderBy(…)` of a chain. */
function isQueryExpression({ expression: callee, parent }: ts.CallExpression): boolean {
  if (!ts.isPropertyAccessExpression(callee)) return callee.getText() === 'query';
  const isContinued =
    ts.isPropertyAccessExpression(parent) && QUERY_BUILDERS.test(parent.name.text);
  return QUERY_BUILDERS.test(callee.name.text) && !isContinued;
}

/** Lists every query that the files can build, on every branch and for every caller. */
export function findQueries(fileNames: string[]): (QueryShape & { location: string })[] {
  const source = loadSourceProgram(fileNames);
  return source.calls.filter(isQueryExpression).flatMap((call) =>
    enumerateChoices((choose) => ({
      ...evaluateQuery(source, call, choose),
      location: getLocation(call),
    })),
  );
}
