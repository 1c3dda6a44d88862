import { describe, expect, it } from 'vitest';
import { buildExtractedEntry } from '../../../test/support/assistant-client.ts';
import { createDraft } from './create-draft.ts';

/** 22:30 on 31 January in São Paulo. */
const SENT_AT = '2026-02-01T01:30:00.000Z';
/** 14:00 on 29 January in São Paulo. */
const TRIP = { id: 'trip', startedAt: new Date('2026-01-29T17:00:00.000Z') };
const NEAR_RIO_VERDE = { lat: -17.79, lng: -50.92 };

function createTestDraft(entryFields, contextFields = {}) {
  const context = { sentAt: new Date(SENT_AT), timeZone: 'America/Sao_Paulo', position: null, activeTrip: TRIP };
  return createDraft(buildExtractedEntry(entryFields), { ...context, ...contextFields });
}

describe('draft time', () => {
  it.each([
    ['no date', null, null, SENT_AT],
    ["the account's current day", '2026-01-31', null, SENT_AT],
    ['an earlier day', '2026-01-30', null, '2026-01-30T15:00:00.000Z'],
    ['a date and time', '2026-01-30', '07:45', '2026-01-30T10:45:00.000Z'],
    ['a time alone', null, '08:00', '2026-01-31T11:00:00.000Z'],
    ['a later hour of the same day', '2026-01-31', '23:28', SENT_AT],
    ['the next day', '2026-02-01', null, '2026-02-01T15:00:00.000Z'],
    ['a date more than a day ahead', '2026-02-02', null, SENT_AT],
    ['a year before 1970', '1926-01-30', null, SENT_AT],
    ['a day that does not exist', '2025-02-30', null, SENT_AT],
  ])('resolves %s', (_case, date, time, expectedOccurredAt) => {
    expect(createTestDraft({ date, time }).occurredAt).toBe(expectedOccurredAt);
  });

  it("takes noon in the account's time zone", () => {
    const draft = createTestDraft({ date: '2026-01-30' }, { timeZone: 'America/Rio_Branco' });

    expect(draft.occurredAt).toBe('2026-01-30T17:00:00.000Z');
  });
});

describe('draft trip', () => {
  it.each([
    ['links an entry of now', null, null, 'trip'],
    ['links a day during the trip', '2026-01-30', null, 'trip'],
    ['links the start day although noon precedes the start', '2026-01-29', null, 'trip'],
    ['does not link a stated time before the start', '2026-01-29', '13:00', null],
    ['does not link the day before the start', '2026-01-28', null, null],
    ['does not link a future day', '2026-02-01', null, null],
  ])('%s', (_behaviour, date, time, expectedTripId) => {
    expect(createTestDraft({ date, time }).tripId).toBe(expectedTripId);
  });
});

describe('draft location', () => {
  it('keeps the position and names it by the nearest city', () => {
    const draft = createTestDraft({}, { position: NEAR_RIO_VERDE });

    expect(draft).toMatchObject({ placeName: 'Rio Verde, GO', ...NEAR_RIO_VERDE });
  });

  it('prefers a named city to the position', () => {
    const city = { name: 'Santos', state: 'SP', lat: -23.96, lng: -46.33 };

    const draft = createTestDraft({ city }, { position: NEAR_RIO_VERDE });

    expect(draft).toMatchObject({ placeName: 'Santos, SP', lat: -23.96, lng: -46.33 });
  });

  it('leaves a position far from Brazil unnamed', () => {
    const position = { lat: -33.45, lng: -70.67 };

    expect(createTestDraft({}, { position })).toMatchObject({ placeName: null, ...position });
  });

  it('has no location without a city or position', () => {
    expect(createTestDraft({})).toMatchObject({ placeName: null, lat: null, lng: null });
  });
});
