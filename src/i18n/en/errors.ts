export const errors = {
  codes: {
    invalid_request:
      'Something you entered wasn’t accepted. Check it and try again.',
    unsupported_version: 'Update Wardline to continue.',
    invalid_control_event:
      'That change couldn’t be verified, so it wasn’t made. Try again.',
    invalid_signature:
      'That change couldn’t be verified, so it wasn’t made. Try again.',
    own_invite: 'That’s your own invite code. Send it to a colleague instead.',
    unauthenticated:
      'The server didn’t recognise this phone. Try again, and tell {{administrator}} if it keeps happening.',
    invalid_code: 'That code is wrong or has expired. Check it and try again.',
    session_replaced: 'Your number is now registered on another phone.',
    session_revoked: 'This phone no longer has access to your account.',
    account_suspended: 'Your account is suspended. Contact {{administrator}}.',
    registration_blocked:
      'This number can’t register here. Contact {{administrator}}.',
    registration_incomplete: 'Finish setting up your account first.',
    not_connected: 'You need to be connected with this colleague first.',
    not_member: 'You’re no longer a member of this chat.',
    not_admin: 'Only a group admin can do that.',
    verification_required:
      'This community is for verified professionals. Ask {{administrator}} to verify your profile.',
    not_found: 'That’s no longer available.',
    request_timeout: 'Your connection is too slow right now. Try again.',
    already_member: 'That colleague is already in the group.',
    conversation_closed: 'This group is closed.',
    conversation_exists: 'This colleague has to confirm your new phone first.',
    group_full: 'Group is full',
    last_admin: 'A group needs an admin. Make someone else an admin first.',
    identity_mismatch:
      'A colleague has a new phone. Confirm it’s them in Contacts, then try again.',
    invalid_state:
      'That has changed since you opened it. Check it and try again.',
    recipient_unavailable:
      'A colleague you chose isn’t signed in to Wardline. Reach them another way.',
    recipient_unconfirmed:
      'This colleague has a new phone. Confirm it’s them before you continue.',
    stale_chain: 'Someone else changed this chat at the same time. Try again.',
    stale_epoch: 'Someone else changed this chat at the same time. Try again.',
    invite_invalid: 'Invite no longer valid',
    group_code_unknown:
      'That code doesn’t match a group. Check each character, or paste the link.',
    group_code_expired:
      'That code has expired. Ask the group’s admin for a new one.',
    group_code_revoked:
      'That code has been revoked. Ask the group’s admin for a new one.',
    group_code_used_up:
      'That code has reached its limit of people. Ask the group’s admin for a new one.',
    payload_too_large: 'That’s too large to send.',
    quota_exceeded:
      'You’ve reached your limit for photos waiting on the server. Try again once colleagues have received them.',
    unsupported_media_type: 'That kind of file can’t be sent.',
    voice_unavailable: 'Calls aren’t available. Ask for a new text instead.',
    code_locked: 'Too many wrong codes. Try again in 15 minutes.',
    rate_limited: 'Try again later',
    internal_error: 'The server had a problem. Try again.',
    unavailable: 'The server isn’t available right now. Try again in a moment.',
  },
  limits: {
    deletionHold:
      'This number was recently registered again, so the account may be someone else’s. It can be deleted once a colleague has confirmed this phone, or after 30 days. Sign out to erase this phone, or ask {{administrator}}.',
    codeRequestsPerDay:
      'Wardline has sent all the codes it may send today. Try again tomorrow, or contact {{administrator}}.',
    groupCodeCreationsPerDay:
      'You’ve reached today’s limit for new group codes. Share one that you already have, or try again tomorrow.',
    groupCodeGuessesPerHour: 'Too many wrong codes. Try again in an hour.',
    joinRequestsPerDay:
      'You’ve reached today’s limit for requests to join. Try again tomorrow.',
    transferQuotaBytes:
      'This phone holds more than one move can carry. Delete some photos or documents under Storage, then try again.',
    transfersPerDay: 'You’ve started too many moves today. Try again tomorrow.',
    smsCountries:
      'Codes can’t be sent to this country. Use another number, or contact {{administrator}}.',
    groupCreationsPerDay:
      'You’ve reached today’s limit for new groups. Try again tomorrow, or ask a colleague to create it.',
    libraryDisabled:
      'New teaching cases are turned off for everyone. For questions, contact {{administrator}}.',
    libraryQuotaBytes:
      'This teaching library is full. An admin can withdraw older cases to make room.',
    maxLibraryEntryCount:
      'This teaching library has as many cases as it can hold. An admin can withdraw older ones to make room.',
    maxProposalCount:
      'Too many of your cases are waiting for an admin. Withdraw one, or ask an admin to review them.',
    libraryEntriesPerDay:
      'You’ve reached today’s limit for teaching cases. Try again tomorrow.',
    reportsPerDay:
      'You’ve reached today’s limit for reports. Try again tomorrow, or contact {{administrator}}.',
    unlistedSubjects:
      'This listing was removed by {{administrator}}. Turn listing off to save, or ask them to allow it again.',
    maxCreatedGroupCount:
      'You’ve reached your limit for groups. Close or leave one that you created, then try again.',
    controlEventsPerDay:
      'You’ve reached today’s limit for new chats and group changes. You can still send messages, remove members and leave groups.',
  },
  network: {
    unreachable: 'Can’t reach the server. Check your connection and try again.',
    timeout: 'The server took too long to answer. Try again.',
  },
  unexpected:
    'Something went wrong on this phone. Check that it has free storage and try again.',
} as const;
