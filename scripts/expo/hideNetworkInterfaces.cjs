// Expo CLI finds its LAN address with a UDP connect to a public address, unless there is no interface.
require('node:os').networkInterfaces = () => ({});
