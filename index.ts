import { registerApp } from './src/registerApp';
import { createProductionServices } from './src/services/production/createProductionServices';

registerApp(createProductionServices());
