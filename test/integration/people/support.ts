import { HOUR_MS } from '@wardline/protocol';

export function setStatus(device, status, cover?) {
  return device.session.profiles.setAvailability({
    status,
    endsAt: Date.now() + HOUR_MS,
    coverUserId: cover?.userId,
  });
}

export function signOut(device) {
  return device.services.sessionManager.signOut('signed_out');
}

export function deleteAccount(device) {
  return device.services.sessionManager.deleteAccount();
}

export function blockUser(blocker, { userId }, isBlocked = true) {
  return blocker.session.contacts.setBlocked(userId, isBlocked);
}

export async function enterWrongPinCodes(device) {
  for (let attempt = 0; attempt < 10; attempt++) {
    await device.services.appLock.unlockWithPinCode('000000');
  }
}
