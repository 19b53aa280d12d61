import type { TimeRange } from '../../src/domain/dates';
import type { StepSource, StepSourceStatus } from '../../src/platform/stepSource';
import type { Unsubscribe } from '../../src/platform/subscription';
import { sumBy } from '../../src/utils/math';
import { Emitter } from './Emitter';

interface State {
  permissionStatus: StepSourceStatus;
  /** The user's answer to the permission dialog. */
  permissionAnswer: 'granted' | 'denied';
  historyStartMs: number;
  events: { epochMs: number; stepCount: number }[];
}

export class FakeStepSource implements StepSource {
  readonly state: State;
  private readonly updates = new Emitter();

  constructor(state: Partial<State> = {}) {
    this.state = {
      permissionStatus: 'granted',
      permissionAnswer: 'granted',
      historyStartMs: 0,
      events: [],
      ...state,
    };
  }

  addSteps(stepCount: number, time: string | number): void {
    this.state.events.push({ epochMs: new Date(time).getTime(), stepCount });
    this.updates.emit();
  }

  async getStatus(): Promise<StepSourceStatus> {
    return this.state.permissionStatus;
  }

  async requestPermission(): Promise<StepSourceStatus> {
    if (this.state.permissionStatus === 'undetermined') {
      this.state.permissionStatus = this.state.permissionAnswer;
    }
    return this.state.permissionStatus;
  }

  async startRecording(): Promise<void> {}

  async getHistoryStartMs(): Promise<number> {
    return this.state.historyStartMs;
  }

  async getStepCounts(ranges: TimeRange[]): Promise<number[]> {
    return ranges.map(range => this.countSteps(range));
  }

  subscribeToLiveCount(startMs: number, listener: (stepCount: number) => void): Unsubscribe {
    const reportCount = () => {
      const stepCount = this.countSteps({ startMs, endMs: Infinity });
      if (stepCount > 0) {
        listener(stepCount);
      }
    };
    reportCount();
    return this.updates.subscribe(reportCount);
  }

  async pruneHistory(beforeMs: number): Promise<void> {
    this.state.events = this.state.events.filter(event => event.epochMs >= beforeMs);
  }

  private countSteps({ startMs, endMs }: TimeRange): number {
    const events = this.state.events.filter(({ epochMs }) => epochMs >= startMs && epochMs < endMs);
    return sumBy(events, event => event.stepCount);
  }
}
