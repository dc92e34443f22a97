import { NativeModules } from 'react-native';

// The native halves of the pickers, which the library demands as it loads.
for (const picker of ['Date', 'Time', 'MaterialDate', 'MaterialTime'])
  NativeModules[`RNC${picker}Picker`] = { open: jest.fn(), dismiss: jest.fn() };
