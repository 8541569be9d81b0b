import ts from 'typescript';
import { DOCUMENT_ID, type Constraint, type QueryShape } from './queryShape';
import { findNodes, getLocation, type SourceProgram } from './sourceProgram';

/** Picks one of the values that `node` can have, and the same one each time it is asked. */
export type Choose = <Option>(node: ts.Node, options: readonly Option[]) => Option;

/**
 * Evaluates the expression that builds a query, without running it. It follows constants,
 * parameters, calls, conditions, lists and `map`, and throws on anything else, so that a query
 * cannot go unchecked.
 */
export function evaluateQuery(source: SourceProgram, root: ts.Node, choose: Choose): QueryShape {
  const activeCalls = new Map<ts.Node, ts.CallExpression>();
  const mappedElements = new Map<ts.Node, unknown>();

  function rejectNode(node: ts.Node): never {
    throw new Error(
      `Cannot determine the query from \`${node.getText()}\` at ${getLocation(node)}`,
    );
  }

  function evaluateList(nodes: readonly ts.Expression[]): unknown[] {
    return nodes.flatMap((node) =>
      ts.isSpreadElement(node) ? evaluateNode(node.expression) : [evaluateNode(node)],
    );
  }

  function evaluateParameter(parameter: ts.ParameterDeclaration): unknown {
    if (mappedElements.has(parameter)) return mappedElements.get(parameter);
    const owner = parameter.parent;
    const call = activeCalls.get(owner) ?? choose(owner, source.findCalls(owner));
    if (!call) return rejectNode(parameter);
    const values = call.arguments.slice(owner.parameters.indexOf(parameter));
    if (parameter.dotDotDotToken) return evaluateList(values);
    return evaluateNode(values[0] ?? parameter.initializer ?? rejectNode(parameter));
  }

  function evaluateDeclaration(declaration: ts.Node | undefined, reference: ts.Node): unknown {
    if (!declaration) return rejectNode(reference);
    if (ts.isParameter(declaration)) return evaluateParameter(declaration);
    if (ts.isPropertyAssignment(declaration)) {
      return evaluateNode(declaration.initializer);
    }
    if (ts.isBindingElement(declaration)) {
      const { parent: pattern, name } = declaration;
      const object = choose(pattern, source.findObjectLiterals(pattern));
      return evaluateDeclaration(object && source.findProperty(object, name.getText()), reference);
    }
    if (ts.isVariableDeclaration(declaration)) {
      const statement = declaration.parent.parent;
      if (ts.isForOfStatement(statement)) {
        return choose(statement, evaluateNode(statement.expression) as unknown[]);
      }
      const isConstant = declaration.parent.flags & ts.NodeFlags.Const;
      if (isConstant && declaration.initializer) return evaluateNode(declaration.initializer);
    }
    return rejectNode(reference);
  }

  function evaluateSdkCall(name: string, call: ts.CallExpression): unknown {
    const [first, second] = call.arguments;
    if (name === 'documentId') return DOCUMENT_ID;
    if (name === 'collection' || name === 'collectionGroup') {
      const collectionGroup = String(evaluateNode(call.arguments.at(-1)!))
        .split('/')
        .at(-1);
      const queryScope = name === 'collection' ? 'COLLECTION' : 'COLLECTION_GROUP';
      return { collectionGroup, queryScope, constraints: [] };
    }
    if (name === 'query') return addConstraints(first!, evaluateList(call.arguments.slice(1)));

    let constraint = null;
    if (name === 'where') {
      constraint = { kind: name, fieldPath: evaluateNode(first!), operator: evaluateNode(second!) };
    } else if (name === 'orderBy') {
      const order = second && evaluateNode(second) === 'desc' ? 'DESCENDING' : 'ASCENDING';
      constraint = { kind: name, fieldPath: evaluateNode(first!), order };
    } else if (!/^(limit|offset|select|(start|end)(At|After|Before))$/.test(name)) {
      return rejectNode(call);
    }
    // The Admin SDK chains methods where the app's SDK passes constraints to `query`.
    if (!ts.isPropertyAccessExpression(call.expression)) return constraint;
    return addConstraints(call.expression.expression, [constraint]);
  }

  function addConstraints(baseNode: ts.Node, constraints: unknown[]): QueryShape {
    const base = evaluateNode(baseNode) as QueryShape;
    const additions = constraints.filter(Boolean) as Constraint[];
    return { ...base, constraints: [...base.constraints, ...additions] };
  }

  function evaluateResult({ body }: ts.FunctionDeclaration | ts.ArrowFunction): unknown {
    if (!ts.isBlock(body!)) return evaluateNode(body!);
    const returns = findNodes(body, ts.isReturnStatement, (node) => !ts.isFunctionLike(node));
    return evaluateNode(choose(body, returns).expression!);
  }

  function evaluateCall(call: ts.CallExpression): unknown {
    const sdkFunctionName = source.getSdkFunctionName(call);
    if (sdkFunctionName) return evaluateSdkCall(sdkFunctionName, call);

    const { expression: callee } = call;
    const [callback] = call.arguments;
    const isMap = ts.isPropertyAccessExpression(callee) && callee.name.text === 'map';
    if (isMap && callback && ts.isArrowFunction(callback)) {
      return (evaluateNode(callee.expression) as unknown[]).map((element) => {
        mappedElements.set(callback.parameters[0]!, element);
        return evaluateResult(callback);
      });
    }
    const declaration = source.findDeclaration(callee);
    if (!declaration || !ts.isFunctionDeclaration(declaration)) return rejectNode(call);
    activeCalls.set(declaration, call);
    return evaluateResult(declaration);
  }

  function evaluateNode(node: ts.Node): unknown {
    if (ts.isStringLiteralLike(node)) return node.text;
    if (ts.isTemplateExpression(node)) {
      // Only the last segment of a path matters.
      const { expression, literal } = node.templateSpans.at(-1)!;
      return literal.text || evaluateNode(expression);
    }
    if (ts.isParenthesizedExpression(node) || ts.isAsExpression(node)) {
      return evaluateNode(node.expression);
    }
    if (ts.isConditionalExpression(node)) {
      return evaluateNode(choose(node, [node.whenTrue, node.whenFalse]));
    }
    if (ts.isArrayLiteralExpression(node)) return evaluateList(node.elements);
    if (ts.isCallExpression(node)) return evaluateCall(node);
    if (ts.isElementAccessExpression(node)) {
      const name = String(evaluateNode(node.argumentExpression));
      return evaluateDeclaration(source.findProperty(node.expression, name), node);
    }
    const declaration = source.findDeclaration(node);
    const literals = source.listStringLiterals(node);
    return literals
      ? choose(declaration ?? node, literals)
      : evaluateDeclaration(declaration, node);
  }

  return evaluateNode(root) as QueryShape;
}
