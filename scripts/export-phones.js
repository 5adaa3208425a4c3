// Bundles the app for iOS and Android into app/dist, which catches imports that only the web accepts.
import { expoExport } from './expo-export.js';

// Hermes ships no bytecode compiler for Linux on Arm.
expoExport(['--platform', 'ios', '--platform', 'android', '--no-bytecode']);
