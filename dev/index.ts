import { registerApp } from '../src/registerApp';
import { createDevServices } from './createDevServices';

registerApp(createDevServices());
