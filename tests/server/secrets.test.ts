// All other tests remember their hashes.
const { hashSecret, matchesSecret } = jest.requireActual('../../functions/src/core/secrets');

test('two children with the same PIN have different hashes', async () => {
  const [sams, mias] = [await hashSecret('1234'), await hashSecret('1234')];
  expect(sams.hash).not.toBe(mias.hash);
});

test.each([
  ['1234', true],
  ['1235', false],
])('the guess %s matches the PIN 1234: %s', async (guess, matches) => {
  expect(await matchesSecret(guess, await hashSecret('1234'))).toBe(matches);
});
