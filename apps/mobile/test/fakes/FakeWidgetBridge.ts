import type { CalendarDate } from '../../src/domain/calendarDate';
import type { WidgetTimeline } from '../../src/domain/widgetTimeline';
import type { WidgetBridge } from '../../src/services/widgetBridge';
import { selectWidgetEntry } from '../selectWidgetEntry';

export class FakeWidgetBridge implements WidgetBridge {
  timeline: WidgetTimeline | null = null;
  isFailing = false;
  /** Successful writes and clears. */
  updateCount = 0;

  /** Returns what the widget draws on `date`, or null for the not-set-up state. */
  getEntry(date: CalendarDate) {
    return this.timeline && selectWidgetEntry(this.timeline, date);
  }

  async writeTimeline(timeline: WidgetTimeline) {
    this.store(timeline);
  }

  async clearTimeline() {
    this.store(null);
  }

  private store(timeline: WidgetTimeline | null) {
    if (this.isFailing) {
      throw new Error('Cannot write the widget timeline.');
    }
    this.timeline = timeline;
    this.updateCount += 1;
  }
}
