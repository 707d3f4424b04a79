// The browser entry point: the phone app with fakes in place of the device.
import './polyfills';
import { CommonActions } from '@react-navigation/native';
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

AppRegistry.registerComponent('Madang', () => () => (
  <App services={services} />
));
AppRegistry.runApplication('Madang', {
  rootTag: document.getElementById('root'),
});
