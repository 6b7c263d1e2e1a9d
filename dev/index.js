import { registerRootComponent } from 'expo';
import { App } from '../App';
import { AccountChooser } from './AccountChooser';
import { createDevServices } from './createDevServices';
import { PhoneFrame } from './platformAdapters';

const services = createDevServices();

registerRootComponent(function DevApp() {
  return (
    <PhoneFrame>
      <App services={services} />
      <AccountChooser />
    </PhoneFrame>
  );
});
