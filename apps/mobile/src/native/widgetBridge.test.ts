import { buildPregnancy, TODAY } from '../../test/builders';
import { DEFAULT_WIDGET_SETTINGS } from '../domain/widgetSettings';
import { buildWidgetTimeline } from '../store/widget/buildWidgetTimeline';
import NativeWidgetBridge from './specs/NativeWidgetBridge';
import { widgetBridge } from './widgetBridge';

jest.mock('./specs/NativeWidgetBridge', () => ({
  writeTimeline: jest.fn(),
  clearTimeline: jest.fn(),
}));

it('passes the timeline to the native module as JSON', async () => {
  const timeline = buildWidgetTimeline(buildPregnancy(294), DEFAULT_WIDGET_SETTINGS, TODAY);

  await widgetBridge.writeTimeline(timeline);

  const [timelineJson] = jest.mocked(NativeWidgetBridge.writeTimeline).mock.lastCall!;
  expect(JSON.parse(timelineJson)).toStrictEqual(timeline);
});

it('rejects when the native module cannot clear its storage', async () => {
  jest.mocked(NativeWidgetBridge.clearTimeline).mockRejectedValue(new Error('E_WIDGET_STORAGE'));

  await expect(widgetBridge.clearTimeline()).rejects.toThrow('E_WIDGET_STORAGE');
});
