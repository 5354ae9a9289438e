// Bundles the app for both phones into mobile/dist, which catches imports that only the web accepts.
import { join } from 'node:path';
import { exportApp } from './exportApp.mjs';

for (const platform of ['ios', 'android']) exportApp(platform, join('dist', platform));
