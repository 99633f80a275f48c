// After a failure, run `npm run functions:lock`.
import functionsLockfile from '../../functions/package-lock.json' with { type: 'json' };
import functionsManifest from '../../functions/package.json' with { type: 'json' };
import rootLockfile from '../../package-lock.json' with { type: 'json' };

const listVersions = ({ packages }) =>
  Object.entries(packages)
    .filter(([path]) => path !== '')
    .map(([path, { version }]) => `${path.split('node_modules/').at(-1)}@${version}`);

test('the functions deploy only with versions that the tests run', () => {
  expect(listVersions(rootLockfile)).toEqual(
    expect.arrayContaining(listVersions(functionsLockfile)),
  );
});

test('the lockfile of the functions has their dependencies', () => {
  expect(functionsLockfile.packages[''].dependencies).toEqual(functionsManifest.dependencies);
});
