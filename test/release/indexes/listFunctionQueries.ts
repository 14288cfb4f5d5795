import { readFileSync } from 'node:fs';
import ts from 'typescript';
import { listSourceFiles } from '../listSourceFiles';
import type { QueryShape } from './queryShape';

type MethodCall = ts.CallExpression & { expression: ts.PropertyAccessExpression };

function isQueryCall(node: ts.Node): node is MethodCall {
  return (
    ts.isCallExpression(node) &&
    ts.isPropertyAccessExpression(node.expression) &&
    ['where', 'orderBy'].includes(node.expression.name.text)
  );
}

/** Returns the value of a string literal, and the source text of any other argument. */
function getArgumentTexts(call: ts.CallExpression): string[] {
  return call.arguments.map((node) => (ts.isStringLiteral(node) ? node.text : node.getText()));
}

/** Parses the chain of `where` and `orderBy` calls that ends with `node`. */
function parseQueryChain(node: ts.Expression): QueryShape {
  if (!isQueryCall(node)) {
    const collection = /^getCollection\('(\w+)'\)$/.exec(node.getText())?.[1] ?? null;
    return { origin: node.getSourceFile().fileName, collection, filters: [], orders: [] };
  }

  const query = parseQueryChain(node.expression.expression);
  if (node.expression.name.text === 'where') {
    const [field = '', operator = ''] = getArgumentTexts(node);
    return { ...query, filters: [...query.filters, { field, operator }] };
  }
  const [field = '', direction = 'asc'] = getArgumentTexts(node);
  return { ...query, orders: [...query.orders, { field, direction }] };
}

function findQueries(node: ts.Node): QueryShape[] {
  return isQueryCall(node) ? [parseQueryChain(node)] : node.getChildren().flatMap(findQueries);
}

/** Reads the queries from the source code, so it also finds those that no test runs. */
export function listFunctionQueries(): QueryShape[] {
  return listSourceFiles('functions/src').flatMap((path) =>
    findQueries(
      ts.createSourceFile(path, readFileSync(path, 'utf8'), ts.ScriptTarget.Latest, true),
    ),
  );
}
