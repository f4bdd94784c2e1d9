import fc from 'fast-check';

export const generateBitIndex = () => fc.noBias(fc.nat());

/** Returns a copy of `bytes` with one bit inverted. `bitIndex` wraps around. */
export const flipBit = (bytes, bitIndex) => {
  const copy = bytes.slice();
  // eslint-disable-next-line no-bitwise
  copy[Math.floor(bitIndex / 8) % copy.length] ^= 1 << (bitIndex % 8);
  return copy;
};
