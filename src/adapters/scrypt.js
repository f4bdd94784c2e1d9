import QuickCrypto from 'react-native-quick-crypto';

export const deriveScryptKey = (password, salt, keyLength, options) =>
  new Promise((resolve, reject) => {
    QuickCrypto.scrypt(password, salt, keyLength, options, (error, key) =>
      error ? reject(error) : resolve(key),
    );
  });
