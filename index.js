import { registerRootComponent } from 'expo';
import { App } from './App';
import { createServices } from './src/services/createServices';
import { keepSplashScreen } from './src/services/splashScreen';

keepSplashScreen();

const services = createServices();

registerRootComponent(function ProductionApp() {
  return <App services={services} />;
});
