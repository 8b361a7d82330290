import { createTestRuntime, restartRuntime, type TestRuntime } from '../../test/support/createTestRuntime';
import type { SessionDraft } from '../domain/dialysis/session';
import {
  getDefaultKind,
  getLastSession,
  getOpenSession,
  getWeightGainKg,
  listDialysisDays,
  listRecentDialysisDays,
  prepareSessionForm,
  saveSession,
} from './dialysis.service';
import { WriteLockedError } from './entitlement.service';
import { updateProfile } from './profile.service';

const EXCHANGE = { kind: 'pdManual', solution: '2.5%', fillMl: 2000, drainMl: 2200 } as const;
const HEMODIALYSIS = {
  kind: 'clinicHd',
  preWeightKg: 73,
  postWeightKg: 71,
  durationMin: 240,
  ufMl: 2300,
} as const;
const UNFINISHED = { kind: 'clinicHd', preWeightKg: 73.5, isUnfinished: true } as const;
const JANUARY = { start: '2027-01-01', end: '2027-01-31' };

let runtime: TestRuntime;

beforeEach(() => {
  runtime = createTestRuntime({ now: '2027-01-12T17:20:00-05:00' });
});

function logSession(localStart: string, values: Omit<SessionDraft, 'startAt'>) {
  return saveSession(runtime, { ...values, startAt: new Date(localStart).toISOString() });
}

describe('saveSession', () => {
  it('persists the computed UF of a manual exchange', () => {
    logSession('2027-01-12T07:00', EXCHANGE);
    expect(getLastSession(restartRuntime(runtime))?.ufMl).toBe(200);
  });

  it('lists a session once after its kind changes', () => {
    const { id } = logSession('2027-01-12T07:00', HEMODIALYSIS);
    logSession('2027-01-12T07:00', { ...HEMODIALYSIS, id, kind: 'homeHd' });
    expect(listDialysisDays(runtime, JANUARY)).toMatchObject([{ sessions: [{ kind: 'homeHd' }] }]);
  });

  it('throws while lapsed', () => {
    runtime = createTestRuntime({ entitlement: 'lapsed' });
    expect(() => logSession('2027-01-12T07:00', EXCHANGE)).toThrow(WriteLockedError);
  });
});

describe('getLastSession', () => {
  it('returns the latest start of any kind, not the latest save', () => {
    const latest = logSession('2027-01-12T07:00', HEMODIALYSIS);
    logSession('2027-01-11T07:00', EXCHANGE);
    expect(getLastSession(runtime)).toEqual(latest);
  });
});

describe('getOpenSession', () => {
  it('returns a session that was left unfinished yesterday', () => {
    const session = logSession('2027-01-11T19:00', UNFINISHED);
    expect(getOpenSession(runtime)).toEqual(session);
  });

  it('ignores a session that started more than 36 hours ago', () => {
    logSession('2027-01-11T05:00', UNFINISHED);
    expect(getOpenSession(runtime)).toBeUndefined();
  });
});

describe('getDefaultKind', () => {
  it('returns the modality although the last session was of another kind', () => {
    logSession('2027-01-12T07:00', HEMODIALYSIS);
    expect(getDefaultKind(runtime)).toBe('pdManual');
  });

  it('returns the kind of the last session when the modality is "none"', () => {
    updateProfile(runtime, { modality: 'none' });
    logSession('2027-01-12T07:00', HEMODIALYSIS);
    expect(getDefaultKind(runtime)).toBe('clinicHd');
  });
});

describe('prepareSessionForm', () => {
  it('copies the last session of the requested kind', () => {
    logSession('2027-01-10T07:00', EXCHANGE);
    logSession('2027-01-12T07:00', HEMODIALYSIS);
    expect(prepareSessionForm(runtime, 'pdManual').initial).toMatchObject(EXCHANGE);
  });

  it('does not copy the time, the effluent or the notes', () => {
    logSession('2027-01-12T07:00', { ...EXCHANGE, effluent: 'cloudy', notes: 'Slow drain' });
    const { startAt, effluent, notes } = prepareSessionForm(runtime, 'pdManual').initial;
    expect([startAt, effluent, notes]).toEqual(['2027-01-12T22:20:00.000Z', undefined, undefined]);
  });

  it('completes an unfinished session from the last finished one', () => {
    logSession('2027-01-10T07:00', HEMODIALYSIS);
    const session = logSession('2027-01-12T07:00', UNFINISHED);
    expect(prepareSessionForm(runtime, 'clinicHd', session).initial).toMatchObject({
      ...HEMODIALYSIS,
      preWeightKg: UNFINISHED.preWeightKg,
    });
  });

  it('copies nothing into a finished session that is edited', () => {
    const session = logSession('2027-01-10T07:00', { kind: 'clinicHd', preWeightKg: 73 });
    logSession('2027-01-12T07:00', HEMODIALYSIS);
    expect(prepareSessionForm(runtime, 'clinicHd', session).initial).toEqual(session);
  });
});

describe('listDialysisDays', () => {
  it('sums the signed UF of every kind on a day', () => {
    logSession('2027-01-11T12:00', EXCHANGE);
    logSession('2027-01-11T22:00', { kind: 'pdCycler', ufMl: -350 });
    expect(listDialysisDays(runtime, JANUARY)).toMatchObject([{ ufMl: -150 }]);
  });

  it('files a cycler night under its local start date', () => {
    logSession('2027-01-11T23:30', { kind: 'pdCycler', durationMin: 480 });
    expect(listDialysisDays(runtime, JANUARY)).toMatchObject([{ date: '2027-01-11' }]);
  });

  it('gives a day with no recorded UF no total', () => {
    logSession('2027-01-12T07:00', UNFINISHED);
    expect(listDialysisDays(runtime, JANUARY)).toMatchObject([{ ufMl: undefined }]);
  });
});

describe('listRecentDialysisDays', () => {
  it('completes the oldest day of a page, so that its total is right', () => {
    ['10T07:00', '11T07:00', '11T12:00', '12T07:00'].forEach((start) =>
      logSession(`2027-01-${start}`, EXCHANGE),
    );
    expect(listRecentDialysisDays(runtime, 2)).toMatchObject([
      { date: '2027-01-12', ufMl: 200 },
      { date: '2027-01-11', ufMl: 400 },
    ]);
  });
});

describe('getWeightGainKg', () => {
  it('subtracts the previous post-weight, at home or in center', () => {
    logSession('2027-01-10T07:00', { ...HEMODIALYSIS, kind: 'homeHd' });
    const { id } = logSession('2027-01-12T07:00', UNFINISHED);
    expect(getWeightGainKg(runtime, id)).toBe(2.5);
  });

  it('returns undefined when the previous session has no post-weight', () => {
    logSession('2027-01-08T07:00', HEMODIALYSIS);
    logSession('2027-01-10T07:00', UNFINISHED);
    const { id } = logSession('2027-01-12T07:00', HEMODIALYSIS);
    expect(getWeightGainKg(runtime, id)).toBeUndefined();
  });

  it('returns undefined after a gap of more than 7 days', () => {
    logSession('2027-01-04T07:00', HEMODIALYSIS);
    const { id } = logSession('2027-01-12T07:00', HEMODIALYSIS);
    expect(getWeightGainKg(runtime, id)).toBeUndefined();
  });
});
