import AsyncStorage from '@react-native-async-storage/async-storage';
import DateTimePicker from '@react-native-community/datetimepicker';
import { browserLocalPersistence, getReactNativePersistence } from 'firebase/auth';
import { Fragment } from 'react';
import { Platform } from 'react-native';
import { createNetworkService } from '../src/services/network';
import { BrowserDateTimePicker } from './preview/BrowserDateTimePicker';
import { BrowserFrame } from './preview/BrowserFrame';
import { browserNetwork } from './preview/browserNetwork';

function createBrowserParts() {
  return {
    PhoneFrame: BrowserFrame,
    authPersistence: browserLocalPersistence,
    platformServices: { DateTimePicker: BrowserDateTimePicker, network: browserNetwork },
  };
}

function createPhoneParts() {
  return {
    PhoneFrame: Fragment,
    authPersistence: getReactNativePersistence(AsyncStorage),
    platformServices: { DateTimePicker, network: createNetworkService() },
  };
}

export const { PhoneFrame, authPersistence, platformServices } =
  Platform.OS === 'web' ? createBrowserParts() : createPhoneParts();
