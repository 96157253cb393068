import ts from 'typescript';

const GLOBALS = ['Buffer', 'crypto', 'document', 'localStorage', 'structuredClone'];

const METHODS = ['formatRange', 'isWellFormed', 'toSorted', 'toWellFormed'];

const STATICS = [
  'Array.fromAsync',
  'Intl.DisplayNames',
  'Intl.DurationFormat',
  'Intl.ListFormat',
  'Intl.Locale',
  'Intl.RelativeTimeFormat',
  'Intl.Segmenter',
  'Intl.supportedValuesOf',
  'Map.groupBy',
  'Object.groupBy',
];

function isMissing(node: ts.Node) {
  if (ts.isCallExpression(node)) return GLOBALS.includes(node.expression.getText());
  if (!ts.isPropertyAccessExpression(node)) return false;

  return (
    GLOBALS.includes(node.expression.getText()) ||
    METHODS.includes(node.name.text) ||
    STATICS.includes(node.getText())
  );
}

/** Finds what works in Node and Chromium, where the other tests run, but not on a phone. */
export function missingFromHermes(fileName: string, source: string) {
  const found: string[] = [];

  function visit(node: ts.Node) {
    if (isMissing(node)) found.push(`${fileName}: ${node.getText()}`);
    ts.forEachChild(node, visit);
  }
  visit(ts.createSourceFile(fileName, source, ts.ScriptTarget.Latest, true));

  return found;
}
