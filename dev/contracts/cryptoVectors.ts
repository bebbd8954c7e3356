import { hexToBytes } from '@noble/hashes/utils.js';
import { encodeUtf8 } from '@wardline/protocol';

/** FIPS 180-4 examples: the empty message and "abc". */
export const SHA256_VECTORS = [
  {
    message: new Uint8Array(),
    digest: hexToBytes(
      'e3b0c44298fc1c149afbf4c8996fb92427ae41e4649b934ca495991b7852b855',
    ),
  },
  {
    message: encodeUtf8('abc'),
    digest: hexToBytes(
      'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    ),
  },
];

/** RFC 5869, test cases 1 and 3. */
export const HKDF_VECTORS = [
  {
    inputKey: new Uint8Array(22).fill(0x0b),
    salt: hexToBytes('000102030405060708090a0b0c'),
    info: hexToBytes('f0f1f2f3f4f5f6f7f8f9'),
    outputKey: hexToBytes(
      '3cb25f25faacd57a90434f64d0362f2a2d2d0a90cf1a5a4c5db02d56ecc4c5bf34007208d5b887185865',
    ),
  },
  {
    inputKey: new Uint8Array(22).fill(0x0b),
    salt: new Uint8Array(),
    info: new Uint8Array(),
    outputKey: hexToBytes(
      '8da4e775a563c18f715f802a063c5a31b8a11f5c5ee1879ec3454e5f3c738d2d9d201395faa4b61a96c8',
    ),
  },
];

/** RFC 7914, section 12, third vector. */
export const SCRYPT_VECTOR = {
  password: encodeUtf8('pleaseletmein'),
  salt: encodeUtf8('SodiumChloride'),
  parameters: { N: 16384, r: 8, p: 1, keyLength: 64 },
  key: hexToBytes(
    '7023bdcb3afd7348461c06cd81fd38ebfda8fbba904f8e3ea9b543f6545da1f2d5432955613f0fcf62d49705242a9af9e61e85dc0d651e40dfcf017b45575887',
  ),
};

/** The GCM specification submitted to NIST, test cases 13 and 16. Each ciphertext ends with its tag. */
export const AES_GCM_VECTORS = [
  {
    key: new Uint8Array(32),
    nonce: new Uint8Array(12),
    plaintext: new Uint8Array(),
    associatedData: new Uint8Array(),
    ciphertext: hexToBytes('530f8afbc74536b9a963b4f1c4cb738b'),
  },
  {
    key: hexToBytes(
      'feffe9928665731c6d6a8f9467308308feffe9928665731c6d6a8f9467308308',
    ),
    nonce: hexToBytes('cafebabefacedbaddecaf888'),
    plaintext: hexToBytes(
      'd9313225f88406e5a55909c5aff5269a86a7a9531534f7da2e4c303d8a318a721c3c0c95956809532fcf0e2449a6b525b16aedf5aa0de657ba637b39',
    ),
    associatedData: hexToBytes('feedfacedeadbeeffeedfacedeadbeefabaddad2'),
    ciphertext: hexToBytes(
      '522dc1f099567d07f47f37a32a84427d643a8cdcbfe5c0c97598a2bd2555d1aa8cb08e48590dbb3da7b08b1056828838c5f61e6393ba7a0abcc9f66276fc6ece0f4e1768cddf8853bb2d551b',
    ),
  },
];

/** RFC 7748, section 6.1. */
export const X25519_VECTOR = {
  privateKey: hexToBytes(
    '77076d0a7318a57d3c16c17251b26645df4c2f87ebc0992ab177fba51db92c2a',
  ),
  publicKey: hexToBytes(
    '8520f0098930a754748b7ddcb43ef75a0dbf3a0d26381af4eba4a98eaa9b4e6a',
  ),
  peerPublicKey: hexToBytes(
    'de9edb7d7b7dc1b4d35b61c2ece435373f8343c85b78674dadfc7e146f882b4f',
  ),
  sharedSecret: hexToBytes(
    '4a5d9d5ba4ce2de1728e3bf480350f25e07e21c947d19e3376f09b3c1e161742',
  ),
};

/** RFC 8032, section 7.1, tests 2 and 3. */
export const ED25519_VECTORS = [
  {
    seed: hexToBytes(
      '4ccd089b28ff96da9db6c346ec114e0f5b8a319f35aba624da8cf6ed4fb8a6fb',
    ),
    publicKey: hexToBytes(
      '3d4017c3e843895a92b70aa74d1b7ebc9c982ccf2ec4968cc0cd55f12af4660c',
    ),
    message: hexToBytes('72'),
    signature: hexToBytes(
      '92a009a9f0d4cab8720e820b5f642540a2b27b5416503f8fb3762223ebdb69da085ac1e43e15996e458f3613d0f11d8c387b2eaeb4302aeeb00d291612bb0c00',
    ),
  },
  {
    seed: hexToBytes(
      'c5aa8df43f9f837bedb7442f31dcb7b166d38535076f094b85ce3a2e0b4458f7',
    ),
    publicKey: hexToBytes(
      'fc51cd8e6218a1a38da47ed00230f0580816ed13ba3303ac5deb911548908025',
    ),
    message: hexToBytes('af82'),
    signature: hexToBytes(
      '6291d657deec24024827e69c3abe01a30ce548a284743a445e3680d7db5ac3ac18ff9b538d16f290ae67f760984dc6594a7c15e9716ed28dc027beceea1ec40a',
    ),
  },
];
