import * as admin from './strings/admin';
import * as assistant from './strings/assistant';
import * as auditLog from './strings/auditLog';
import * as auth from './strings/auth';
import * as board from './strings/board';
import * as calendar from './strings/calendar';
import * as common from './strings/common';
import * as directory from './strings/directory';
import * as home from './strings/home';
import * as images from './strings/images';
import * as marketplace from './strings/marketplace';
import * as messages from './strings/messages';
import * as moderation from './strings/moderation';
import * as more from './strings/more';
import * as notices from './strings/notices';
import * as push from './strings/push';
import * as settings from './strings/settings';
import * as votes from './strings/votes';
import * as writeQueue from './strings/writeQueue';

export const resources = {
  en: {
    admin: admin.en,
    assistant: assistant.en,
    auditLog: auditLog.en,
    auth: auth.en,
    board: board.en,
    calendar: calendar.en,
    common: common.en,
    directory: directory.en,
    home: home.en,
    images: images.en,
    marketplace: marketplace.en,
    messages: messages.en,
    moderation: moderation.en,
    more: more.en,
    notices: notices.en,
    push: push.en,
    settings: settings.en,
    votes: votes.en,
    writeQueue: writeQueue.en,
  },
  ko: {
    admin: admin.ko,
    assistant: assistant.ko,
    auditLog: auditLog.ko,
    auth: auth.ko,
    board: board.ko,
    calendar: calendar.ko,
    common: common.ko,
    directory: directory.ko,
    home: home.ko,
    images: images.ko,
    marketplace: marketplace.ko,
    messages: messages.ko,
    moderation: moderation.ko,
    more: more.ko,
    notices: notices.ko,
    push: push.ko,
    settings: settings.ko,
    votes: votes.ko,
    writeQueue: writeQueue.ko,
  },
};
