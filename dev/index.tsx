import { registerRootComponent } from 'expo';
import { Fragment, Suspense, use } from 'react';
import { Platform } from 'react-native';

import { App } from '../src/App';
import { createDevServices } from './dev-services';
import { PreviewFrame } from './preview/preview-frame';

const services = createDevServices();

const Frame = Platform.OS === 'web' ? PreviewFrame : Fragment;

function DevApp() {
  return <App services={use(services)} />;
}

registerRootComponent(() => (
  <Frame>
    <Suspense>
      <DevApp />
    </Suspense>
  </Frame>
));
