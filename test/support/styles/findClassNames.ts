import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import ts from 'typescript';

/** A prop, variable, property or function with "class" in its name, such as `stateClass`. */
function isClassDeclaration(node: ts.Node): boolean {
  const isDeclaration =
    ts.isJsxAttribute(node) ||
    ts.isVariableDeclaration(node) ||
    ts.isBindingElement(node) ||
    ts.isPropertyAssignment(node) ||
    ts.isFunctionDeclaration(node);
  return isDeclaration && /^\w*class\w*$/i.test(node.name?.getText() ?? '');
}

function isClassList(node: ts.Node): node is ts.LiteralLikeNode {
  if (!ts.isStringLiteral(node) && !ts.isTemplateLiteralToken(node)) return false;
  const isCompared =
    ts.isBinaryExpression(node.parent) && node.parent.operatorToken.getText().endsWith('==');
  return !isCompared && ts.findAncestor(node, isClassDeclaration) !== undefined;
}

function collectClassNames(node: ts.Node): string[] {
  if (isClassList(node)) return node.text.match(/\S+/g) ?? [];
  return node.getChildren().flatMap(collectClassNames);
}

/** Parses the components, because Tailwind's own scan drops an unknown class without a warning. */
export function findClassNames(directory: string): string[] {
  const classNames = readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.tsx') && !fileName.endsWith('.test.tsx'))
    .flatMap((fileName) => {
      const source = readFileSync(path.join(directory, fileName), 'utf8');
      return collectClassNames(ts.createSourceFile(fileName, source, ts.ScriptTarget.Latest, true));
    });
  return [...new Set(classNames)].sort();
}
