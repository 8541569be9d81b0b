import ts from 'typescript';

/** Lists the descendants of `root` that pass `isMatch`, entering those that pass `shouldEnter`. */
export function findNodes<Match extends ts.Node>(
  root: ts.Node,
  isMatch: (node: ts.Node) => node is Match,
  shouldEnter: (node: ts.Node) => boolean = () => true,
): Match[] {
  const matches: Match[] = [];
  root.forEachChild(function visitNode(node) {
    if (isMatch(node)) matches.push(node);
    if (shouldEnter(node)) node.forEachChild(visitNode);
  });
  return matches;
}

export function getLocation(node: ts.Node): string {
  const file = node.getSourceFile();
  return `${file.fileName}:${file.getLineAndCharacterOfPosition(node.getStart()).line + 1}`;
}

/** Type-checked source files, with the lookups that the query evaluator needs. */
export function loadSourceProgram(fileNames: string[]) {
  const program = ts.createProgram(fileNames, {
    strict: true,
    target: ts.ScriptTarget.ES2022,
    module: ts.ModuleKind.Preserve,
    jsx: ts.JsxEmit.Preserve,
    types: [],
  });
  const checker = program.getTypeChecker();
  const files = fileNames.map((name) => program.getSourceFile(name)!);
  const calls = files.flatMap((file) => findNodes(file, ts.isCallExpression));

  function findDeclaration(node: ts.Node): ts.Declaration | undefined {
    const symbol = checker.getSymbolAtLocation(node);
    const isImport = symbol && symbol.flags & ts.SymbolFlags.Alias;
    return (isImport ? checker.getAliasedSymbol(symbol) : symbol)?.valueDeclaration;
  }

  /** Returns the name of the function or method of either Firestore SDK that `call` calls. */
  function getSdkFunctionName(call: ts.CallExpression): string | undefined {
    const declaration = findDeclaration(call.expression);
    const fileName = declaration?.getSourceFile().fileName ?? '';
    if (!/@(firebase|google-cloud)\/firestore/.test(fileName)) return undefined;
    return ts.getNameOfDeclaration(declaration)?.getText();
  }

  function findCalls(declaration: ts.SignatureDeclaration): ts.CallExpression[] {
    const name = declaration.name?.getText();
    return calls.filter(
      ({ expression }) =>
        expression.getText() === name && findDeclaration(expression) === declaration,
    );
  }

  /** Lists the object literals that are written for the type that `pattern` destructures. */
  function findObjectLiterals(pattern: ts.BindingPattern): ts.ObjectLiteralExpression[] {
    const type = checker.getTypeAtLocation(pattern);
    return files
      .filter(({ text }) => text.includes(checker.typeToString(type)))
      .flatMap((file) => findNodes(file, ts.isObjectLiteralExpression))
      .filter((literal) => checker.getContextualType(literal) === type);
  }

  function findProperty(object: ts.Node, name: string): ts.Declaration | undefined {
    return checker.getTypeAtLocation(object).getProperty(name)?.valueDeclaration;
  }

  /** Returns the strings that the type of `node` allows, or null if it is not a union of them. */
  function listStringLiterals(node: ts.Node): string[] | null {
    const type = checker.getTypeAtLocation(node);
    const members = type.isUnion() ? type.types : [type];
    const isLiteralUnion = members.every((member) => member.isStringLiteral());
    return isLiteralUnion ? members.map(({ value }) => value) : null;
  }

  return {
    calls,
    findDeclaration,
    findObjectLiterals,
    findProperty,
    getSdkFunctionName,
    findCalls,
    listStringLiterals,
  };
}

export type SourceProgram = ReturnType<typeof loadSourceProgram>;
