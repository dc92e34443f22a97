import { readFileSync } from 'node:fs';
import { initializeTestEnvironment, type RulesTestContext } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

export type Client = ReturnType<RulesTestContext['firestore']>;

export function loadRules(projectId: string) {
  // The client would log every write that is denied.
  setLogLevel('silent');
  return initializeTestEnvironment({
    projectId,
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
}

/** Any error but a denial fails the test, or a broken request would pass for a good rule. */
export function rulesAllow(request: Promise<unknown>) {
  return request.then(
    () => true,
    (error) => {
      expect(error.code).toBe('permission-denied');
      return false;
    },
  );
}
