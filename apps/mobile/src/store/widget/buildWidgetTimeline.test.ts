import { buildEndedPregnancy, buildPregnancy, TODAY } from '../../../test/builders';
import { selectWidgetEntry } from '../../../test/selectWidgetEntry';
import { addCalendarDays } from '../../domain/calendarDate';
import { getGestation } from '../../domain/gestation';
import { DEFAULT_WIDGET_SETTINGS } from '../../domain/widgetSettings';
import { formatClinicalAge, formatCountdown, formatWeekAndDay } from '../../i18n/gestationText';
import { buildWidgetTimeline } from './buildWidgetTimeline';

function buildTimeline(pregnancy = buildPregnancy(143), settings = {}) {
  return buildWidgetTimeline(pregnancy, { ...DEFAULT_WIDGET_SETTINGS, ...settings }, TODAY);
}

function buildTodayEntry(gestationalDays: number, settings = {}) {
  return selectWidgetEntry(buildTimeline(buildPregnancy(gestationalDays), settings), TODAY);
}

describe('an active pregnancy', () => {
  it('words each line for both sizes', () => {
    expect(buildTodayEntry(143)).toEqual({
      date: TODAY,
      title: 'Week 21',
      subtitle: '+ 3 days',
      accessibilityLabel:
        'Week 21 + 3 days. 20 weeks + 3 days pregnant. Size of a banana. 137 days left',
      week: {
        image: 'weeks/week-21',
        sizeImage: 'sizes/banana',
        progress: 143 / 280,
        small: { clinicalAge: '20w 3d pregnant', babySize: 'Banana', countdown: '137 days left' },
        medium: {
          clinicalAge: '20 weeks + 3 days pregnant',
          babySize: 'Size of a banana',
          countdown: '137 days left · 27 May',
        },
      },
    });
  });

  it('agrees with Home on every day from -20 to 300', () => {
    const pregnancy = buildPregnancy(-20);
    const timeline = buildTimeline(pregnancy);
    const dates = Array.from({ length: 321 }, (_, index) => addCalendarDays(TODAY, index));

    const widgetLines = dates.map((date) => {
      const { title, subtitle, week } = selectWidgetEntry(timeline, date);
      const day = subtitle?.replace(/^\+ (\d) days?$/, ', day $1') ?? '';
      return [title + day, week?.medium.clinicalAge, week?.small.countdown, week?.progress];
    });

    const homeLines = dates
      .map((date) => getGestation(pregnancy.dueDate, date))
      .map((gestation) => [
        formatWeekAndDay(gestation),
        formatClinicalAge(gestation),
        formatCountdown(gestation),
        gestation.progress,
      ]);
    expect(widgetLines).toEqual(homeLines);
  });

  it.each([
    [-20, 'Week 1', '+ 0 days', '300 days left · 6 Nov'],
    [1, 'Week 1', '+ 1 day', '279 days left · 16 Oct'],
    [279, 'Week 40', '+ 6 days', '1 day left · 11 Jan'],
    [280, 'Week 41', '+ 0 days', 'Due today'],
    [293, 'Week 42', '+ 6 days', 'Overdue by 13 days'],
    [294, 'Week 42', null, 'Overdue by 14 days'],
    [300, 'Week 42', null, 'Overdue by 20 days'],
  ])('on day %i shows %s, %s and %s', (gestationalDays, title, subtitle, countdown) => {
    expect(buildTodayEntry(gestationalDays)).toMatchObject({
      title,
      subtitle,
      week: { medium: { countdown } },
    });
  });

  it('starts yesterday, for a phone that travels west', () => {
    expect(buildTimeline().entries[0]).toMatchObject({ date: '2027-01-09', subtitle: '+ 2 days' });
  });

  it('ends after day 300 with an entry that holds no count', () => {
    expect(buildTimeline(buildPregnancy(299)).entries.at(-1)).toMatchObject({
      date: '2027-01-12',
      title: 'Week 42',
      subtitle: 'Past your due date',
      week: null,
    });
  });

  it('has only that entry long after the due date', () => {
    expect(buildTimeline(buildPregnancy(400)).entries).toMatchObject([
      { subtitle: 'Past your due date' },
    ]);
  });

  it('reuses the entries when only the colour changes', () => {
    const pregnancy = buildPregnancy(143);
    const { entries } = buildTimeline(pregnancy, { colour: 'violet' });

    expect(buildTimeline(pregnancy, { colour: 'sage' }).entries).toBe(entries);
  });

  it('has no size in week 3', () => {
    expect(buildTodayEntry(20).week).toMatchObject({
      sizeImage: null,
      small: { babySize: null },
      medium: { babySize: null },
    });
  });

  it('drops the article from the size on the small widget', () => {
    expect(buildTodayEntry(120).week?.small.babySize).toBe('Avocado');
  });

  it('neither shows nor announces the countdown when it is off', () => {
    expect(JSON.stringify(buildTodayEntry(143, { showDaysLeft: false }))).not.toMatch(/left|May/);
  });

  it('neither shows nor announces the size when it is off', () => {
    expect(JSON.stringify(buildTodayEntry(143, { showBabySize: false }))).not.toMatch(/banana/i);
  });
});

describe('an ended pregnancy', () => {
  it.each(['birth', 'unspecified'] as const)(
    'says "Pregnancy complete" for reason %s',
    (reason) => {
      expect(buildTimeline(buildEndedPregnancy(275, reason)).entries).toMatchObject([
        { title: 'Pregnancy complete', week: null },
      ]);
    },
  );

  it('shows only the moon after a loss', () => {
    expect(buildTimeline(buildEndedPregnancy(80, 'loss')).entries).toEqual([
      { date: TODAY, title: null, subtitle: null, accessibilityLabel: 'Tenmoons', week: null },
    ]);
  });
});
