import * as fontkit from '@cantoo/fontkit';
import { LANGUAGES, PROFESSIONS } from '@wardline/protocol';
import { configureTexts, t } from '..';
import fontFile from '../../../assets/fonts/dejaVuSans.json';
import { filterContacts } from '../../services/account/contacts/contactSearch';
import { extractInviteCode } from '../../services/account/contacts/inviteCode';
import { createLocalCalendar } from '../../services/infrastructure/time/localCalendar';
import { createDateFormatter } from '../dateFormat';
import { formatFileSize } from '../formatFileSize';
import { formatNameList } from '../formatNameList';
import { resources } from '../resources';

afterEach(() => configureTexts('en'));

describe.each(LANGUAGES)('language=%s', language => {
  beforeEach(() => configureTexts(language));

  test('each delivery state and the acknowledgement has its own term', () => {
    const terms = [
      ...Object.values(t('delivery.states', { returnObjects: true })),
      t('paging.progress.acknowledgedAt', { time: '' }).replace(/[\s:]+$/, ''),
    ];
    expect(new Set(terms).size).toBe(terms.length);
  });

  test.each(['not_delivered', 'delivered', 'read'])(
    'Message info names state=%s by its term',
    state => {
      expect(
        t(`messageInfo.sections.${state}`, { recipientCount: 1 }),
      ).toContain(t(`delivery.states.${state}`));
    },
  );

  test("a user's numbers are inserted unchanged", () => {
    const text = '10000 IU, 0.125 mg, 2,5 ml, 1,000.50';
    expect(t('tasks.preview', { text })).toContain(text);
  });

  test('a pasted invitation yields a code of digits only', () => {
    const values = { code: '2345-6789', expiry: '20:00', downloadUrl: '' };
    expect(extractInviteCode(t('invites.invitation', values))).toBe('23456789');
  });

  test('the export font has every letter, space and punctuation mark', () => {
    const font = fontkit.create(
      Buffer.from(fontFile.base64Chunks.join(''), 'base64'),
    );
    const characters = new Set(
      JSON.stringify(resources[language]).match(/[\p{L}\p{P}\p{Z}]/gu),
    );
    expect(
      [...characters].filter(
        character => !font.hasGlyphForCodePoint(character.codePointAt(0)),
      ),
    ).toEqual([]);
  });

  test('the name of a profession finds only its members', () => {
    const contacts = PROFESSIONS.filter(
      profession => profession !== 'other',
    ).map(profession => ({ profile: { fullName: 'Kim', profession } }));
    expect(
      contacts.map(({ profile }) =>
        filterContacts(contacts, t(`names.professions.${profile.profession}`)),
      ),
    ).toEqual(contacts.map(contact => [contact]));
  });
});

test.each([
  [
    'de',
    ['0 Antworten', '1 Antwort', '1000000 Antworten', '1,5 MB', 'A und B'],
  ],
  ['fr', ['0 réponse', '1 réponse', '1000000 de réponses', '1,5 Mo', 'A et B']],
  [
    'es',
    ['0 respuestas', '1 respuesta', '1000000 de respuestas', '1,5 MB', 'A y B'],
  ],
])('language=%s formats counts, sizes and lists', (language, expectedTexts) => {
  configureTexts(language);
  expect([
    ...[0, 1, 1_000_000].map(count => t('cases.replyCount', { count })),
    formatFileSize(1_500_000),
    formatNameList(['A', 'B']),
  ]).toEqual(expectedTexts);
});

test.each([
  [
    'de',
    [
      'Bis 20:00',
      'Bis morgen um 20:00',
      'Bis Dienstag um 20:00',
      'Bis 7. April um 20:00',
      '04.03.26',
    ],
  ],
  [
    'fr',
    [
      'Jusqu’à 20:00',
      'Jusqu’à demain à 20:00',
      'Jusqu’à mardi à 20:00',
      'Jusqu’au 7 avril à 20:00',
      '04/03/2026',
    ],
  ],
  [
    'es',
    [
      'Hasta las 20:00',
      'Hasta mañana a las 20:00',
      'Hasta el martes a las 20:00',
      'Hasta el 7 de abril a las 20:00',
      '4/3/26',
    ],
  ],
  [
    'en',
    [
      'Until 20:00',
      'Until tomorrow at 20:00',
      'Until Tuesday at 20:00',
      'Until 7 April at 20:00',
      '04/03/2026',
    ],
  ],
])(
  'language=%s formats dates on a device in another language',
  (language, expectedTexts) => {
    configureTexts(language);
    const { formatUntil, formatListTime } = createDateFormatter({
      locale: 'it-IT',
      is24HourClock: true,
      calendar: createLocalCalendar(),
    });
    const nowMs = Date.parse('2027-03-31T09:00');
    expect([
      ...['03-31', '04-01', '04-06', '04-07'].map(day =>
        t('availability.untilTime', {
          until: formatUntil(Date.parse(`2027-${day}T20:00`), nowMs),
        }),
      ),
      formatListTime(Date.parse('2026-03-04T12:00'), nowMs),
    ]).toEqual(expectedTexts);
  },
);
