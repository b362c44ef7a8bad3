import enAccount from '@/locales/en/account.json';
import enAuth from '@/locales/en/auth.json';
import enCommon from '@/locales/en/common.json';
import enContests from '@/locales/en/contests.json';
import enEntries from '@/locales/en/entries.json';
import enNotifications from '@/locales/en/notifications.json';
import enPhotos from '@/locales/en/photos.json';
import enStaff from '@/locales/en/staff.json';
import viAccount from '@/locales/vi/account.json';
import viAuth from '@/locales/vi/auth.json';
import viCommon from '@/locales/vi/common.json';
import viContests from '@/locales/vi/contests.json';
import viEntries from '@/locales/vi/entries.json';
import viNotifications from '@/locales/vi/notifications.json';
import viPhotos from '@/locales/vi/photos.json';
import viStaff from '@/locales/vi/staff.json';

/** One namespace per feature. */
export const resources = {
  en: {
    account: enAccount,
    auth: enAuth,
    common: enCommon,
    contests: enContests,
    entries: enEntries,
    notifications: enNotifications,
    photos: enPhotos,
    staff: enStaff,
  },
  vi: {
    account: viAccount,
    auth: viAuth,
    common: viCommon,
    contests: viContests,
    entries: viEntries,
    notifications: viNotifications,
    photos: viPhotos,
    staff: viStaff,
  },
};
