/**
 * Records the version steps that hide no edit by another user: the user's own changes, and steps
 * in which no editable field changed. A baseVersion may advance along these steps and no others.
 */
export function createVersionTracker() {
  const nextVersions = new Map();

  function recordStep(vehicleId, fromVersion, toVersion) {
    if (toVersion > fromVersion) {
      nextVersions.set(`${vehicleId}/${fromVersion}`, toVersion);
    }
  }

  function rebaseVersion(vehicleId, baseVersion) {
    const nextVersion = nextVersions.get(`${vehicleId}/${baseVersion}`);
    return nextVersion === undefined ? baseVersion : rebaseVersion(vehicleId, nextVersion);
  }

  /** Returns copies of the updates among `changes` whose baseVersion can advance. */
  function rebaseChanges(changes) {
    return changes
      .filter((change) => change.type === 'update')
      .flatMap((change) => {
        const baseVersion = rebaseVersion(change.vehicleId, change.baseVersion);
        return baseVersion === change.baseVersion ? [] : { ...change, baseVersion };
      });
  }

  return { recordStep, rebaseVersion, rebaseChanges };
}
