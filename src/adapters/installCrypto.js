import {install} from 'react-native-quick-crypto';

// Provides the global `crypto`. Entry points import this module first.
install();
