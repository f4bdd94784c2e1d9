import {fromByteArray, toByteArray} from 'react-native-quick-base64';
import {install} from 'react-native-quick-crypto';
import {setBase64Codec} from '../services/crypto/encoding';

// Provides the global `crypto`. Entry points import this module first.
install();
setBase64Codec({fromByteArray, toByteArray});
