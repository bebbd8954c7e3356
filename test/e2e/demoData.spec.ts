import { createDemoDevices } from '../../dev/demo/createDemoDevices';
import { expect, expectAccessible, test } from './support';
import { openCaseLibrary } from './support/clinicalSteps';
import { getVisibleElement } from './support/commonSteps';
import { openListedChat } from './support/groupSteps';

test.use({ serverOptions: {} });

test('clinical: the demo shows cases, a poll, an urgent message, a mention, a correction, a pin and cover', async ({
  server,
  openPhone,
}) => {
  test.slow();
  const devices = await createDemoDevices(server, 1500);
  const phone = await openPhone(devices.get('amara')!, {
    width: 430,
    height: 932,
  });
  await expect(getVisibleElement(phone, 'urgent-banner')).toContainText(
    'potassium 6.7',
  );
  await expectAccessible(phone.page);
  await openListedChat(phone, 'Tomás Lindqvist');
  await expect(getVisibleElement(phone, 'availability-card')).toContainText(
    'You are covering',
  );
  await phone.getButton('Back').click();

  await openListedChat(phone, 'Acute Medical Unit');
  await expect(getVisibleElement(phone, 'mention')).toHaveText('@Amara Okafor');
  await expect(phone.getButton(/Pinned.*Board round/)).toBeVisible();
  const correction = getVisibleElement(phone, 'message-row').filter({
    hasText: '20 mg daily',
  });
  await expect(correction).toContainText('Edited');
  await expect(correction).toContainText('✅');
  await expectAccessible(phone.page);

  await phone.page
    .getByRole('group', { name: 'Cases with unread replies' })
    .getByRole('button')
    .click();
  await expect(
    phone.page.getByRole('radio', {
      name: '3 votes (1 doctor, 1 nurse, 1 pharmacist)',
    }),
  ).toBeVisible();
  await expect(getVisibleElement(phone, 'urgent-banner')).toContainText(
    'Not from this case',
  );
  await expectAccessible(phone.page);
  await phone.getButton('Back').click();
  await phone.getButton('Back').click();
  await openCaseLibrary(phone);
  await expect(getVisibleElement(phone, 'case-library-row')).toContainText([
    /Syncope.*Open/,
    /Cellulitis.*Resolved/,
  ]);
  await expectAccessible(phone.page);
});
