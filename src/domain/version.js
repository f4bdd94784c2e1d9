const parseVersion = version => version.split('.').map(Number);

/** Both versions have the form major.minor.patch. */
export const isVersionOlder = (version, minimumVersion) => {
  const minimumParts = parseVersion(minimumVersion);
  const differences = parseVersion(version).map(
    (part, index) => part - minimumParts[index],
  );
  return differences.find(difference => difference !== 0) < 0;
};
