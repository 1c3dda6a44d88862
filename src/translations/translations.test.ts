import { english } from './english';
import { portuguese } from './portuguese';

function listPlaceholdersByKey(node, path = '') {
  if (typeof node === 'string')
    return [[path, [...new Set(node.match(/{{\w+}}/g))].filter((name) => name !== '{{count}}').sort()]];
  return Object.entries(node).flatMap(([key, child]) => listPlaceholdersByKey(child, `${path}.${key}`));
}

it('has the same keys and placeholders in both languages', () => {
  expect(Object.fromEntries(listPlaceholdersByKey(english))).toEqual(
    Object.fromEntries(listPlaceholdersByKey(portuguese)),
  );
});
