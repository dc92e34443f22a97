import { requireDeclared } from '../../functions/scripts/requireDeclared';
import { requireSameVersions } from '../../functions/scripts/writeLockfile';

test('the build names an import that a deploy would not install', () => {
  const imports = ['node:crypto', 'firebase-admin/app', 'firebase/app', 'luxon'];
  expect(() => requireDeclared(imports, ['firebase-admin', 'luxon'])).toThrow(
    /does not declare firebase\/app$/,
  );
});

test.each([
  ['another version', { version: '3.8.0' }],
  ['a registry’s address', { version: '3.7.2', resolved: 'https://registry.example/luxon.tgz' }],
])('the build names a package that is locked to %s', (_name, luxon) => {
  const tested = {
    'node_modules/jose': { version: '6.3.3' },
    'node_modules/luxon': { version: '3.7.2' },
  };
  expect(() => requireSameVersions({ ...tested, 'node_modules/luxon': luxon }, tested)).toThrow(
    /lockfile: node_modules\/luxon$/,
  );
});
