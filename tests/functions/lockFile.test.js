// A deploy uploads functions/ alone and installs from its lock file, which npm does not update
// when it installs the workspace.
import deployLock from '../../functions/package-lock.json';
import manifest from '../../functions/package.json';
import rootLock from '../../package-lock.json';

it('locks the dependencies of functions/package.json', () => {
  expect(deployLock.packages[''].dependencies).toEqual(manifest.dependencies);
});

it.each(Object.keys(manifest.dependencies))('deploys the tested version of %s', (name) => {
  const path = `node_modules/${name}`;
  const testedPackage = rootLock.packages[`functions/${path}`] ?? rootLock.packages[path];

  expect(deployLock.packages[path].version).toBe(testedPackage.version);
});
