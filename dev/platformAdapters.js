import AsyncStorage from '@react-native-async-storage/async-storage';
import DateTimePicker from '@react-native-community/datetimepicker';
import { browserLocalPersistence, getReactNativePersistence } from 'firebase/auth';
import { Fragment } from 'react';
import { Platform } from 'react-native';
import { fileService } from '../src/services/files';
import { createNetworkService } from '../src/services/network';
import { BrowserDateTimePicker } from './preview/BrowserDateTimePicker';
import { browserFiles } from './preview/browserFiles';
import { BrowserFrame } from './preview/BrowserFrame';
import { browserNetwork } from './preview/browserNetwork';

function createBrowserAdapters() {
  return {
    PhoneFrame: BrowserFrame,
    authPersistence: browserLocalPersistence,
    platformServices: {
      DateTimePicker: BrowserDateTimePicker,
      files: browserFiles,
      network: browserNetwork,
    },
  };
}

function createPhoneAdapters() {
  return {
    PhoneFrame: Fragment,
    authPersistence: getReactNativePersistence(AsyncStorage),
    platformServices: { DateTimePicker, files: fileService, network: createNetworkService() },
  };
}

export const { PhoneFrame, authPersistence, platformServices } =
  Platform.OS === 'web' ? createBrowserAdapters() : createPhoneAdapters();
