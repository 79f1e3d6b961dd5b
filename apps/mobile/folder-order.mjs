import { dirname, join, relative, resolve, sep } from 'node:path';

/** The folders of src. Each may import only those listed before it. */
const FOLDERS = [
  'services',
  'store',
  'hooks',
  'theme',
  'components',
  'navigation',
  'screens/sync',
  'screens/subscription',
  'screens/settings',
  'screens/airports',
  'screens/route',
  'screens/aircraft',
  'screens/table-sets',
  'screens/calculators',
  'screens/weather',
  'screens/fuel',
  'screens/cruise-altitude',
  'screens/best-altitude',
  'screens/reports',
  'screens/preview',
  'screens/plan',
  'screens/onboarding',
  'screens/home',
  'shell',
];

const LIST = 'apps/mobile/folder-order.mjs';
const SRC = join(import.meta.dirname, 'src');

function folderOf(path) {
  const parts = relative(SRC, path).split(sep);
  return parts.slice(0, parts[0] === 'screens' ? 2 : 1).join('/');
}

/** An ESLint rule. It covers types, re-exports and `import()` too. */
export const oneWayFolders = {
  create(context) {
    const own = folderOf(context.filename);
    if (!FOLDERS.includes(own)) {
      return { Program: (node) => context.report({ node, message: `Add ${own} to ${LIST}.` }) };
    }
    const allowed = ['..', ...FOLDERS.slice(0, FOLDERS.indexOf(own) + 1)];
    return {
      'Literal.source[value=/^[.]/]'(node) {
        const other = folderOf(resolve(dirname(context.filename), node.value));
        if (allowed.includes(other)) return;
        context.report({ node, message: `${own} may not import ${other}: see ${LIST}.` });
      },
    };
  },
};
