import { Emitter } from '../../../dev/fakes/Emitter';

/** Stands in for the Kotlin module and its sample log. */
export class FakeStepCounterModule {
  isSensorPresent = true;
  isPermissionGranted = true;
  areLiveUpdatesEnabled = false;
  samples = [];
  private lastSampleId = 0;
  private readonly sampleEvents = new Emitter();
  private readonly detectorEvents = new Emitter();

  /** Resolves once the listeners have read the sample. */
  async logSample(sample) {
    this.lastSampleId += 1;
    this.samples.push({ ...sample, id: this.lastSampleId });
    this.sampleEvents.emit();
    await new Promise(setImmediate);
  }

  detectStep(time) {
    this.detectorEvents.emit(time);
  }

  async hasSensor() {
    return this.isSensorPresent;
  }

  async hasPermission() {
    return this.isPermissionGranted;
  }

  async readSamples(afterId) {
    return this.samples.filter(sample => sample.id > afterId);
  }

  async deleteSamples(beforeId) {
    this.samples = this.samples.filter(sample => sample.id >= beforeId);
  }

  setLiveUpdatesEnabled(isEnabled) {
    this.areLiveUpdatesEnabled = isEnabled;
  }

  onSampleLogged(listener) {
    return { remove: this.sampleEvents.subscribe(listener) };
  }

  onStepDetected(listener) {
    return { remove: this.detectorEvents.subscribe(listener) };
  }
}
