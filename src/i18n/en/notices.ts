/** `byYou` and `byOther` name the actor. `toYou` applies when the user is the only member affected. */
export const notices = {
  group_created: {
    byYou: 'You created the group',
    byOther: '{{actor, isolate}} created the group',
  },
  group_closed: {
    byYou: 'You closed the group',
    byOther: '{{actor, isolate}} closed the group',
  },
  group_renamed: {
    byYou: 'You renamed the group',
    byOther: '{{actor, isolate}} renamed the group',
  },
  groupRenamedTo: {
    byYou: 'You renamed the group to “{{title}}”',
    byOther: '{{actor, isolate}} renamed the group to “{{title}}”',
  },
  member_left: { byYou: 'You left', byOther: '{{actor, isolate}} left' },
  members_added: {
    byYou: 'You added {{people}}',
    byOther: '{{actor, isolate}} added {{people}}',
    toYou: '{{actor, isolate}} added you',
  },
  members_removed: {
    byYou: 'You removed {{people}}',
    byOther: '{{actor, isolate}} removed {{people}}',
    toYou: '{{actor, isolate}} removed you',
  },
  member_approved: {
    byYou: 'You confirmed {{people}} on a new phone',
    byOther: '{{actor, isolate}} confirmed {{people}} on a new phone',
    toYou: '{{actor, isolate}} confirmed you on a new phone',
  },
  member_promoted: {
    byYou: 'You made {{people}} an admin',
    byOther: '{{actor, isolate}} made {{people}} an admin',
    toYou: '{{actor, isolate}} made you an admin',
  },
  member_demoted: {
    byYou: 'You removed {{people}} as an admin',
    byOther: '{{actor, isolate}} removed {{people}} as an admin',
    toYou: '{{actor, isolate}} removed you as an admin',
  },
  admin_resigned: {
    byYou: 'You stepped down as an admin',
    byOther: '{{actor, isolate}} stepped down as an admin',
  },
  admin_succeeded: {
    toYou: 'The admin role passed to you',
    toOther: 'The admin role passed to {{people}}',
  },
  key_mismatch: {
    toYou:
      'The safety code for you differs from the one on this phone. Check with them by another route',
    toOther:
      'The safety code for {{people}} differs from the one on this phone. Check with them by another route',
  },
  youAmongPeople: 'you',
  awaitingReadmission:
    '{{actor, isolate}} has a new phone, which an admin has yet to confirm here',
  member_suspended: {
    reregistered: {
      byYou: 'You registered on a new phone',
      byOther: '{{actor, isolate}} registered on a new phone',
    },
    signed_out: {
      byYou: 'You signed out and won’t get new messages',
      byOther: '{{actor, isolate}} signed out and won’t get new messages',
    },
    revoked: {
      byYou: 'You can no longer use Wardline',
      byOther: '{{actor, isolate}} can no longer use Wardline',
    },
    deleted: {
      byYou: 'You left Wardline',
      byOther: '{{actor, isolate}} left Wardline',
    },
    removal_lost: {
      byYou:
        'You left or were removed before the server was restored. An admin can add you again',
      byOther:
        '{{actor, isolate}} left or was removed before the server was restored. An admin can add them again',
    },
  },
  messages_missed_one: '{{count}} message expired before reaching this phone',
  messages_missed_other:
    '{{count}} messages expired before reaching this phone',
  log_restored:
    'The server was restored from a backup. Some recent messages may not have arrived',
  membership_gap: 'This phone missed anything sent while you weren’t a member',
  key_missing: 'This phone had no key for some messages and changes',
  thread_gap: 'Replies or changes may be missing here',
  branch_adopted:
    'The server lost changes to the members, admins or name. Check Chat info',
  admission_lost:
    'Your place in this group was lost when the server was restored. Ask an admin to add you again',
  conversation_replaced:
    'This chat has ended. Choose this colleague in Contacts to carry on in a new one',
  entries_lost:
    'This phone lost power before it had saved some recent messages. Ask your colleagues to send them again',
  unsupported_setting:
    '{{actor, isolate}} changed a setting of this chat. Update Wardline to apply it on this phone',
  message_corrected: {
    byYou: 'You corrected a message',
    byOther: '{{actor, isolate}} corrected a message',
  },
  message_pinned: {
    byYou: 'You pinned a message',
    byOther: '{{actor, isolate}} pinned a message',
  },
  oldestPinReplaced: {
    byYou: 'You pinned a message. The oldest pin was removed to make room',
    byOther:
      '{{actor, isolate}} pinned a message. The oldest pin was removed to make room',
  },
  case_reopened: {
    byYou: 'You reopened the case',
    byOther: '{{actor, isolate}} reopened the case',
  },
  stale_reopening: {
    byYou:
      'Your reopening wasn’t applied, because the case may have a newer conclusion. Check it, and reopen the case if you still need to',
    byOther:
      '{{actor, isolate}} tried to reopen the case without having seen its latest conclusion. It stays resolved',
  },
  own_stale_conclusion:
    'Your conclusion wasn’t applied, because the case may have been resolved or reopened before it arrived. Check the case with your colleagues',
  earlier_case: 'Replies to a case posted before you joined',
  expiry_changed: {
    byYou_zero: 'You turned off automatic deletion. New messages are kept',
    byYou_one:
      'You set automatic deletion. New messages are deleted {{count}} day after they’re read',
    byYou_other:
      'You set automatic deletion. New messages are deleted {{count}} days after they’re read',
    byOther_zero:
      '{{actor, isolate}} turned off automatic deletion. New messages are kept',
    byOther_one:
      '{{actor, isolate}} set automatic deletion. New messages are deleted {{count}} day after they’re read',
    byOther_other:
      '{{actor, isolate}} set automatic deletion. New messages are deleted {{count}} days after they’re read',
  },
  state_shared: {
    byYou_zero: 'You shared the chat’s settings. New messages are kept',
    byYou_one:
      'You shared the chat’s settings. New messages are deleted {{count}} day after they’re read',
    byYou_other:
      'You shared the chat’s settings. New messages are deleted {{count}} days after they’re read',
    byOther_zero:
      '{{actor, isolate}} shared the chat’s settings. New messages are kept',
    byOther_one:
      '{{actor, isolate}} shared the chat’s settings. New messages are deleted {{count}} day after they’re read',
    byOther_other:
      '{{actor, isolate}} shared the chat’s settings. New messages are deleted {{count}} days after they’re read',
  },
  urgencyRestricted: {
    byYou: 'You limited urgent messages to admins',
    byOther: '{{actor, isolate}} limited urgent messages to admins',
  },
  urgencyAllowed: {
    byYou: 'You allowed everyone to send urgent messages',
    byOther: '{{actor, isolate}} allowed everyone to send urgent messages',
  },
} as const;
