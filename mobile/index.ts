import { registerRootComponent } from 'expo';
import { App } from './App';
import { periodicTask } from './src/platform/periodicTask';
import { deliverInBackground } from './src/push/backgroundDelivery';

// Defined here, because the system starts a closed app's task without mounting any component.
periodicTask.define(deliverInBackground);

registerRootComponent(App);
