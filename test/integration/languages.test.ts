import { HOUR_MS } from '@wardline/protocol';
import { configureTexts, t } from '../../src/i18n';
import { replacePreferences } from '../../src/redux/features/preferencesSlice';
import { createForwardOrigin } from '../../src/services/messaging/forwarding/forwardOrigin';
import { waitUntil } from '../support/waitUntil';
import { getSystemState, setUpTaskTests } from './tasks/support';

const { createWard, createMember, getServer } = setUpTaskTests();

// The devices of one process share `t`, so each test reads the texts of the device whose language changed last.
afterEach(() => configureTexts('en'));

const chooseLanguage = ({ session }, language) =>
  session.preferences.updatePreferences({ language });

const waitForServerLanguage = ({ userId }, language) =>
  waitUntil(() =>
    getServer()
      .context.database.selectFrom('users')
      .select('id')
      .where('id', '=', userId)
      .where('language', '=', language)
      .executeTakeFirst(),
  );

test('the app follows the device unless a language is chosen', async () => {
  const device = await createMember('Ana');
  device.platform.deviceInfo.setLocale('fr-CH');
  device.platform.appLifecycle.setState('inactive');
  expect(t('composer.send')).toBe('Envoyer');
  chooseLanguage(device, 'es');
  expect(t('codeEntry.inviteAdvice')).toContain('su responsable de Wardline');
  chooseLanguage(device, null);
  expect(t('composer.send')).toBe('Envoyer');
});

test('the server learns a language that was chosen offline, and one that it has lost', async () => {
  const device = await createMember('Ana');
  device.setOnline(false);
  chooseLanguage(device, 'fr');
  device.setOnline(true);
  await waitForServerLanguage(device, 'fr');

  await getServer()
    .context.database.updateTable('users')
    .set({ language: 'en' })
    .execute();
  await device.restartApp();
  expect(await waitForServerLanguage(device, 'fr')).toEqual({
    id: device.userId,
  });
});

test('a change of language rewrites channels, notifications and reminders without a sound', async () => {
  const { bob, carol, conversationId, addTask, syncMembers } =
    await createWard();
  carol.readTimeline(conversationId);
  carol.platform.appLifecycle.setState('background');
  await addTask(bob, 'ECG', {
    assigneeId: carol.userId,
    dueAt: bob.session.serverClock.getEstimateMs() + HOUR_MS,
  });
  await bob.sendText(conversationId, 'Potassium 6.8', { isUrgent: true });
  await syncMembers();
  const { playedSounds } = await getSystemState(carol);

  chooseLanguage(carol, 'de');
  const state = await getSystemState(carol);
  expect(state).toMatchObject({
    channelNames: { urgent: 'Dringende Nachrichten' },
    scheduledNotifications: [{ body: 'Eine Aufgabe ist fällig' }],
    reminder: { body: 'Eine dringende Nachricht wartet auf Ihre Quittierung' },
    playedSounds,
  });
  expect(state.notifications.map(({ body }) => body)).toContain(
    'Dringende Nachricht',
  );

  await carol.session.notifications.silenceReminder();
  chooseLanguage(carol, 'fr');
  expect((await getSystemState(carol)).reminder).toBeNull();
});

test('a wake task reads the chosen language from storage', async () => {
  const { bob, carol, conversationId } = await createWard();
  const { pushChannel, systemNotifications } = carol.platform;
  carol.readTimeline(conversationId);
  chooseLanguage(carol, 'es');
  await waitUntil(pushChannel.isConnected);
  carol.closeScreens();
  await pushChannel.fireWake(null);
  await waitUntil(() => !carol.services.sessionManager.getSession());
  // A new process starts with the default preferences.
  carol.services.appStore.dispatch(replacePreferences({}));

  await bob.sendText(conversationId, 'Potassium 6.8', { isUrgent: true });
  const reminder = await waitUntil(
    () => systemNotifications.getState().reminder,
  );
  expect(reminder.body).toBe('Un mensaje urgente espera su acuse de recibo');
});

test('the origin of a forwarded copy is the same in every language', async () => {
  const { alice, bob, carol, conversationId } = await createWard();
  const { profiles, names } = carol.session;
  profiles.saveProfiles([
    {
      ...profiles.getProfile(alice.userId),
      fullName: 'Bob',
      profession: 'paramedic',
    },
  ]);
  const sources = carol.listMessages(conversationId);
  const englishName = names.getPersonName(bob.userId);

  chooseLanguage(carol, 'de');
  expect(names.getPersonName(bob.userId)).not.toBe(englishName);
  expect(
    createForwardOrigin(carol.session, sources, conversationId, 'none')
      .authorName,
  ).toMatch(/^Bob \(#[\dA-F]{4,}\)$/);
});
