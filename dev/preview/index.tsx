// The browser entry point: the phone app with fakes in place of the device.
import './polyfills';
import { CommonActions } from '@react-navigation/native';
import { colorScheme, useColorScheme } from 'nativewind';
import { useLayoutEffect } from 'react';
import { AppRegistry } from 'react-native';
import { App } from '../../App';
import { navigationRef } from '../../src/shared/navigation';
import type { Services } from '../../src/shared/services';
import { createFakeServices } from '../fakes/createFakeServices';
import { browserStorage, createBrowserDevice } from './browserDevice';
import {
  canvasImageResizer,
  pickBrowserImages,
  pickBrowserSpreadsheet,
} from './browserFiles';

const device = createBrowserDevice();

const services: Services = {
  ...createFakeServices(window.location.origin, device),
  storage: browserStorage,
  imageResizer: canvasImageResizer,
  imagePicker: {
    pickImages: async ({ selectionLimit }) =>
      device.state.imagePickerResult ?? pickBrowserImages(selectionLimit),
  },
  documentPicker: {
    pickSpreadsheet: async () =>
      device.state.documentPickerResult ?? pickBrowserSpreadsheet(),
  },
};

window.preview = {
  device,
  isNavigationReady: () => navigationRef.isReady(),
  navigate: (routeName, parameters) =>
    navigationRef.dispatch(CommonActions.navigate(routeName, parameters)),
};

/** On the web, NativeWind neither starts from the system scheme nor applies it to the page. */
function PreviewApp() {
  const isDark = useColorScheme().colorScheme === 'dark';
  useLayoutEffect(() => {
    document.documentElement.classList.toggle('dark', isDark);
  });
  return <App services={services} />;
}

colorScheme.set('system');
AppRegistry.registerComponent('Madang', () => PreviewApp);
AppRegistry.runApplication('Madang', {
  rootTag: document.getElementById('root'),
});
