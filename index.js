// uuid needs this polyfill to load first.
import 'react-native-get-random-values';
import { createNativeDependencies } from './src/native/createNativeDependencies';
import { registerApp } from './src/native/registerApp';

registerApp(createNativeDependencies());
