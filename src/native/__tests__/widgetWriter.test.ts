import { createWidgetWriter } from '../widgetWriter';

const SNAPSHOT = { stepCount: 10 };

it('skips a snapshot that has not changed', async () => {
  const setSnapshot = jest.fn();
  const widgetWriter = createWidgetWriter({ setSnapshot });

  await widgetWriter.writeSnapshot(SNAPSHOT);
  await widgetWriter.writeSnapshot(SNAPSHOT);

  expect(setSnapshot.mock.calls).toEqual([['{"stepCount":10}']]);
});

it('writes the same snapshot again after it was cleared', async () => {
  const setSnapshot = jest.fn();
  const widgetWriter = createWidgetWriter({ setSnapshot });

  await widgetWriter.writeSnapshot(SNAPSHOT);
  await widgetWriter.clearSnapshot();
  await widgetWriter.writeSnapshot(SNAPSHOT);

  expect(setSnapshot.mock.calls).toEqual([['{"stepCount":10}'], [null], ['{"stepCount":10}']]);
});
