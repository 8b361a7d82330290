import { MILLILITERS } from '../lib/measures';
import { buildWidgetTimeline, type WidgetFacts } from './buildWidgetTimeline';

const DOSE = {
  name: 'Sevelamer',
  scheduledAt: '2027-01-12T23:30:00.000Z',
  missedAt: '2027-01-13T01:30:00.000Z',
};
const APPOINTMENT = {
  title: 'Nephrology visit',
  startAt: '2027-01-13T15:00:00.000Z',
  endAt: '2027-01-13T16:00:00.000Z',
  link: '/appointments/a',
};

function buildTimeline(overrides: Partial<WidgetFacts> = {}) {
  return buildWidgetTimeline({
    now: '2027-01-12T22:20:00.000Z',
    range: { start: '2027-01-12', end: '2027-01-14' },
    isSetUp: true,
    showsDetails: true,
    fluidToday: { date: '2027-01-12', totalMl: 950, limitMl: 1500 },
    fluidLogging: 'available',
    drinkMeasure: MILLILITERS,
    doses: [],
    appointments: [],
    ...overrides,
  });
}

function getCardsAt(time: string, overrides?: Partial<WidgetFacts>) {
  return buildTimeline(overrides).findLast(({ at }) => at <= time)!.cards;
}

describe('fluid card', () => {
  it("shows today's total until midnight", () => {
    expect(getCardsAt('2027-01-13T04:59:59.999Z').FluidToday).toMatchObject({
      headline: '950 mL',
      detail: '550 mL left',
      footer: 'Tue, Jan 12',
    });
  });

  it('shows 0 from midnight', () => {
    expect(getCardsAt('2027-01-13T05:00:00.000Z').FluidToday).toMatchObject({
      headline: '0 mL',
      footer: 'Wed, Jan 13',
    });
  });

  it('has an entry at each local midnight across daylight saving', () => {
    const timeline = buildTimeline({
      now: '2027-03-13T17:00:00.000Z',
      range: { start: '2027-03-13', end: '2027-03-14' },
    });
    expect(timeline.slice(1).map(({ at }) => at)).toEqual([
      '2027-03-14T05:00:00.000Z',
      '2027-03-15T04:00:00.000Z',
    ]);
  });

  it('has no progress when there is no limit', () => {
    const [{ cards }] = buildTimeline({
      fluidToday: { date: '2027-01-12', totalMl: 950, limitMl: undefined },
    });
    expect(cards.FluidToday).not.toHaveProperty('fraction');
  });

  it('says so in words when the limit is reached', () => {
    const [{ cards }] = buildTimeline({ fluidToday: { date: '2027-01-12', totalMl: 1500, limitMl: 1500 } });
    expect(cards.FluidToday).toMatchObject({ detail: 'Limit reached', tone: 'warning', fraction: 1 });
  });

  it('has no quick amounts while logging is paused', () => {
    expect(buildTimeline({ fluidLogging: 'paused' })[0].cards.FluidToday).not.toHaveProperty('quickAmounts');
  });
});

describe('dose card', () => {
  it('becomes due at the dose time', () => {
    expect(getCardsAt(DOSE.scheduledAt, { doses: [DOSE] }).NextDose).toMatchObject({
      detail: 'Sevelamer',
      footer: 'Due now',
    });
  });

  it('drops a dose once it is missed', () => {
    expect(getCardsAt(DOSE.missedAt, { doses: [DOSE] }).NextDose.headline).toBe('None due');
  });

  it('lists the doses that share a time', () => {
    expect(buildTimeline({ doses: [DOSE, { ...DOSE, name: 'Calcitriol' }] })[0].cards.NextDose.detail).toBe(
      'Sevelamer, Calcitriol',
    );
  });
});

describe('appointment card', () => {
  it('changes from Tomorrow to Today at midnight', () => {
    const footers = buildTimeline({ appointments: [APPOINTMENT] }).map(
      ({ cards }) => cards.NextAppointment.footer,
    );
    expect(footers.slice(0, 2)).toEqual(['Tomorrow', 'Today']);
  });

  it('drops an appointment when it ends', () => {
    expect(getCardsAt(APPOINTMENT.endAt, { appointments: [APPOINTMENT] }).NextAppointment.headline).toBe(
      'None yet',
    );
  });
});

describe('timeline', () => {
  it('shows the empty states when nothing is scheduled', () => {
    const [{ cards }] = buildTimeline();
    expect([cards.NextDose.headline, cards.NextAppointment.headline]).toEqual(['None due', 'None yet']);
  });

  it('names no medicine or appointment while details are hidden', () => {
    const timeline = buildTimeline({ showsDetails: false, doses: [DOSE], appointments: [APPOINTMENT] });
    expect(JSON.stringify(timeline)).not.toMatch(/Sevelamer|Nephrology/);
  });

  it('ends by asking the patient to open the app', () => {
    expect(buildTimeline().at(-1)).toMatchObject({
      at: '2027-01-15T05:00:00.000Z',
      cards: { FluidToday: { headline: 'Open Renday' } },
    });
  });

  it('has only that request before setup', () => {
    expect(buildTimeline({ isSetUp: false }).map(({ cards }) => cards.FluidToday.headline)).toEqual([
      'Open Renday',
    ]);
  });
});
