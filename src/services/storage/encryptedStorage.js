import {createSerialQueue} from '../concurrency';
import {
  decodeBase64,
  decodeJson,
  encodeBase64,
  encodeJson,
} from '../crypto/encoding';
import {
  KEY_BYTES,
  decryptFromBase64,
  encryptToBase64,
  generateRandomBytes,
  importAesKey,
} from '../crypto/primitives';

const DEVICE_KEY_NAME = 'device-key';
const FORMAT_PREFIX = 'v1/';

const loadDeviceKey = async ({keychain, storage}) => {
  const storedKey = await keychain.getItem(DEVICE_KEY_NAME);
  if (storedKey) {
    return importAesKey(decodeBase64(storedKey));
  }
  // Entries restored from a backup without their keychain item can never be decrypted.
  await storage.removeMany(await storage.getAllKeys());
  const keyBytes = generateRandomBytes(KEY_BYTES);
  await keychain.setItem(DEVICE_KEY_NAME, encodeBase64(keyBytes));
  return importAesKey(keyBytes);
};

/** JSON values in AsyncStorage, encrypted under a key from the keychain. Operations run in call order. */
export const createEncryptedStorage = ({keychain, storage}) => {
  const enqueue = createSerialQueue();
  let deviceKey;

  const runOperation = operation =>
    enqueue(async () => {
      deviceKey ??= await loadDeviceKey({keychain, storage});
      return operation();
    });
  const decryptValue = async (key, base64) =>
    decodeJson(await decryptFromBase64(deviceKey, base64, key));

  const createNamespace = (prefix, isParentClosed) => {
    let hasClosed = false;
    const isClosed = () => hasClosed || isParentClosed();
    const runWrite = operation =>
      isClosed() ? Promise.resolve() : runOperation(operation);
    const listKeys = async () =>
      (await storage.getAllKeys()).filter(key => key.startsWith(prefix));

    /** Writes all of `valuesByName` in one transaction. */
    const setMany = valuesByName => {
      const plaintexts = Object.entries(valuesByName).map(([name, value]) => [
        prefix + name,
        encodeJson(value),
      ]);
      return runWrite(async () => {
        const entries = await Promise.all(
          plaintexts.map(async ([key, bytes]) => [
            key,
            await encryptToBase64(deviceKey, bytes, key),
          ]),
        );
        await storage.setMany(Object.fromEntries(entries));
      });
    };

    return {
      setMany,
      setItem: (name, value) => setMany({[name]: value}),
      /** Resolves to null when the entry does not exist. */
      getItem: name =>
        runOperation(async () => {
          const base64 = await storage.getItem(prefix + name);
          return base64 === null ? null : decryptValue(prefix + name, base64);
        }),
      getAllValues: () =>
        runOperation(async () => {
          const entries = Object.entries(
            await storage.getMany(await listKeys()),
          );
          return Promise.all(
            entries.map(([key, base64]) => decryptValue(key, base64)),
          );
        }),
      /** Resolves to the names of the entries and namespaces directly under this one. */
      listNames: () =>
        runOperation(async () => [
          ...new Set(
            (await listKeys()).map(
              key => key.slice(prefix.length).split('/')[0],
            ),
          ),
        ]),
      removeItem: name => runWrite(() => storage.removeMany([prefix + name])),
      clear: () => runWrite(async () => storage.removeMany(await listKeys())),
      getNamespace: name => createNamespace(`${prefix}${name}/`, isClosed),
      /** Ignores later writes, so that a request still in flight cannot restore wiped data. */
      close: () => {
        hasClosed = true;
      },
    };
  };

  return createNamespace(FORMAT_PREFIX, () => false);
};
