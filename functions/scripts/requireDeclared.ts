import { isBuiltin } from 'node:module';

/** In the workspace the app's packages can be imported too, but a deploy installs none of them. */
export function requireDeclared(imports: string[], declared: string[]): void {
  const undeclared = [...new Set(imports)].filter(
    (path) => !isBuiltin(path) && !declared.some((name) => `${path}/`.startsWith(`${name}/`)),
  );
  if (undeclared.length > 0)
    throw new Error(`functions/package.json does not declare ${undeclared.join(', ')}`);
}
