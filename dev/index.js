// The entry point for simulators, which have no pedometer and no store.
import 'react-native-get-random-values';
import { DevSettings } from 'react-native';
import { createNativeDependencies } from '../src/native/createNativeDependencies';
import { registerApp } from '../src/native/registerApp';
import { FakeBilling } from './fakes/FakeBilling';
import { FakeStepSource } from './fakes/FakeStepSource';

const dependencies = createNativeDependencies();
const stepSource = new FakeStepSource();

DevSettings.addMenuItem('Walk 500 steps', () => stepSource.addSteps(500, Date.now()));
registerApp({ ...dependencies, stepSource, billing: new FakeBilling(dependencies.clock) });
